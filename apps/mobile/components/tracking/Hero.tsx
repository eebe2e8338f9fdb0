import { parcelsOf, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PhotoThumb } from '@/components/shared/order/PhotoThumb';
import { Emoji } from '@/components/ui/Emoji';
import { Picture } from '@/components/ui/Picture';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SERVICE_LOOKS } from '@/lib/services';

import { receiverAt } from './names';

const TILE_PX = 152;
const GOODS_PX = 96;
const MOST_GOODS = 3;

/** What leads a page with no map: the photo from each door, or else what was ordered. */
export function Hero({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const doors = parcelsOf(order).flatMap((stop) =>
    stop.photo ? [{ id: stop.id, photo: stop.photo, name: receiverAt(order, stop) }] : [],
  );
  if (doors.length === 1)
    return (
      <PhotoThumb source={doors[0]!.photo} label={t`The courier's photo at the door`} aspectRatio={3 / 2} />
    );
  if (doors.length > 1)
    return (
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row>
          {doors.map(({ id, photo, name }) => (
            <Column key={id} gap="xs" style={styles.tile}>
              <PhotoThumb source={photo} size={TILE_PX} label={t`The photo at the door of ${name}`} />
              <Text variant="small" numberOfLines={1}>
                {name}
              </Text>
            </Column>
          ))}
        </Row>
      </ScrollView>
    );

  const goods = order.items.filter(({ photo, soldOut }) => photo && !soldOut).slice(0, MOST_GOODS);
  return (
    <View aria-hidden style={styles.goods}>
      {goods.map(({ id, photo }) => (
        <Picture key={id} source={photo} size={GOODS_PX} />
      ))}
      {goods.length === 0 && <Emoji name={SERVICE_LOOKS[order.type].art} size={GOODS_PX} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: { width: TILE_PX },
  goods: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: theme.space.xl,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
}));
