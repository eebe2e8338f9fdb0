import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Emoji, type EmojiName } from '@/components/ui/Emoji';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import type { Theme } from '@/styles/theme';

interface Tile {
  label: string;
  art: EmojiName;
  paper?: keyof Theme['colors']['card'];
  onPress: () => void;
}

/** A titled row of up to five pictures to tap. */
export function ArtTiles({ title, tiles }: { title: string; tiles: Tile[] }): ReactElement {
  return (
    <Column gap="md">
      <Heading>{title}</Heading>
      <View style={styles.row}>
        {tiles.map(({ label, art, paper, onPress }) => (
          <Tappable key={art} onPress={onPress} style={styles.tile}>
            <View style={[styles.art, styles.ground(paper)]}>
              <Emoji name={art} size={44} />
            </View>
            <Text variant="caption" center>
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.space.sm },
  tile: { flex: 1, minWidth: 0, maxWidth: '20%', gap: theme.space.sm },
  art: {
    alignItems: 'center',
    paddingVertical: { xs: theme.space.sm, sm: theme.space.md, md: theme.space.xl },
    borderRadius: theme.radius.box,
  },
  ground: (paper: Tile['paper']) => ({
    backgroundColor: paper ? theme.colors.card[paper] : theme.colors.surface,
  }),
}));
