import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Picture } from '@/components/ui/Picture';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';

const THUMB_SIZE = 44;
/** Wider than square, so that the name and price show without scrolling. */
const SHAPE = 4 / 3;

/** Swipes from photo to photo. The thumbnails do the same for a mouse or a keyboard. */
export function PhotoPager({ photos, name }: { photos: string[]; name: string }): ReactElement {
  const { t } = useLingui();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  if (photos.length < 2) return <Picture source={photos[0]} label={name} aspectRatio={SHAPE} fit="contain" />;

  return (
    <Column>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
      >
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo) => (
            <Picture key={photo} source={photo} label={name} size={width} aspectRatio={SHAPE} fit="contain" />
          ))}
        </ScrollView>
      </View>
      <Row wrap gap="xs">
        {photos.map((photo, index) => {
          const number = index + 1;
          return (
            <Tappable
              key={photo}
              aria-label={t`Photo ${number}`}
              onPress={() => scroller.current?.scrollTo({ x: index * width })}
              style={[styles.thumb, index === shown && styles.shown]}
            >
              <Picture source={photo} size={THUMB_SIZE} />
            </Tappable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: { width: '100%', aspectRatio: SHAPE },
  thumb: {
    padding: theme.space.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: theme.radius.box,
  },
  shown: { borderColor: theme.colors.text },
}));
