import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { onOnlineChange } from '@/lib/connectivity';
import { absoluteUrl } from '@/lib/server';

import { Icon } from './Icon';

interface Props {
  /** A path on the server, such as `/api/photos/ID`, or a URI on this device. */
  source: string | null | undefined;
  /** Leave out when the text beside it says the same. */
  label?: string;
  /** The side of the square. Without it, the picture is as wide as its parent. */
  size?: number;
  aspectRatio?: number;
  fit?: 'cover' | 'contain';
  /** Told the picture's own width over its height, once it has loaded. */
  onShape?: (aspectRatio: number) => void;
  style?: StyleProp<ViewStyle>;
}

const fill = { width: '100%', height: '100%' } as const;

export function Picture({
  source,
  label = '',
  size,
  aspectRatio = 1,
  fit = 'cover',
  onShape,
  style,
}: Props): ReactElement {
  const [failed, setFailed] = useState<string>();
  useEffect(() => (failed ? onOnlineChange(() => setFailed(undefined)) : undefined), [failed]);
  return (
    <View style={[styles.frame(size, aspectRatio), style]}>
      {source && source !== failed ? (
        <Image
          source={{ uri: absoluteUrl(source) }}
          accessibilityLabel={label}
          contentFit={fit}
          // An order's photo is private, and a phone's disk cache outlives signing out.
          cachePolicy={source.includes('signature=') ? 'memory' : 'disk'}
          recyclingKey={source}
          transition={150}
          onLoad={({ source: { width, height } }) => onShape?.(width / height)}
          onError={() => setFailed(source)}
          style={fill}
        />
      ) : (
        <Icon name="image-outline" tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (size: number | undefined, aspectRatio: number) => ({
    width: size ?? '100%',
    aspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  }),
}));
