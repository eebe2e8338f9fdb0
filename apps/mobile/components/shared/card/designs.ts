import type { CardDesign } from '@errand/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { EmojiName } from '@/components/ui/Emoji';
import type { Theme } from '@/styles/theme';

interface Design {
  name: MessageDescriptor;
  art: EmojiName;
  paper: keyof Theme['colors']['card'];
  /** The artwork's three inks. Mid tones, which hold on the light and the dark paper alike. */
  inks: [string, string, string];
}

export const DESIGNS: Record<CardDesign, Design> = {
  birthday: { name: msg`Birthday`, art: 'cake', paper: 'peach', inks: ['#F0784A', '#F2B632', '#45AFC9'] },
  thanks: { name: msg`Thanks`, art: 'bouquet', paper: 'mint', inks: ['#4C9F70', '#8CC79B', '#F09A8A'] },
  love: { name: msg`Love`, art: 'heart', paper: 'rose', inks: ['#E2557B', '#F29BB2', '#E0A84C'] },
  congratulations: {
    name: msg`Congrats`,
    art: 'party',
    paper: 'lemon',
    inks: ['#D9A016', '#8A6FDF', '#EE6F8E'],
  },
  tet: { name: msg`Tết`, art: 'envelope', paper: 'red', inks: ['#DB3B2E', '#F2B01E', '#9A6240'] },
  plain: { name: msg`Plain`, art: 'letter', paper: 'sky', inks: ['#4A94C2', '#9CC6E2', '#E0A84C'] },
};
