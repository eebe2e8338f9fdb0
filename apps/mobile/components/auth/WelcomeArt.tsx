import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Emoji, type EmojiName } from '@/components/ui/Emoji';
import { Column, Row } from '@/components/ui/Stack';
import type { Theme } from '@/styles/theme';

type Ground = keyof Theme['colors']['card'];

function Tile({ art, ground, size = 48 }: { art: EmojiName; ground: Ground; size?: number }): ReactElement {
  return (
    <View style={styles.tile(ground)}>
      <Emoji name={art} size={size} />
    </View>
  );
}

export function WelcomeArt(): ReactElement {
  return (
    <Row aria-hidden style={styles.mosaic}>
      <Column grow>
        <Tile art="gift" ground="rose" />
        <Tile art="package" ground="lemon" />
      </Column>
      <View style={styles.middle}>
        <Tile art="scooter" ground="peach" size={120} />
      </View>
      <Column grow>
        <Tile art="bouquet" ground="mint" />
        <Tile art="basket" ground="sky" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  mosaic: { height: { xs: 140, sm: 172, md: 240 }, alignItems: 'stretch' },
  middle: { flex: 2 },
  tile: (ground: Ground) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.card[ground],
  }),
}));
