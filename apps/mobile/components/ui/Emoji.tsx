import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import antennaArt from '@/images/emoji/antenna.webp';
import banknoteArt from '@/images/emoji/banknote.webp';
import barrierArt from '@/images/emoji/barrier.webp';
import basketArt from '@/images/emoji/basket.webp';
import bouquetArt from '@/images/emoji/bouquet.webp';
import cakeArt from '@/images/emoji/cake.webp';
import cardArt from '@/images/emoji/card.webp';
import cartArt from '@/images/emoji/cart.webp';
import envelopeArt from '@/images/emoji/envelope.webp';
import giftArt from '@/images/emoji/gift.webp';
import heartArt from '@/images/emoji/heart.webp';
import letterArt from '@/images/emoji/letter.webp';
import magnifierArt from '@/images/emoji/magnifier.webp';
import mapArt from '@/images/emoji/map.webp';
import packageArt from '@/images/emoji/package.webp';
import partyArt from '@/images/emoji/party.webp';
import pinArt from '@/images/emoji/pin.webp';
import purseArt from '@/images/emoji/purse.webp';
import receiptArt from '@/images/emoji/receipt.webp';
import scooterArt from '@/images/emoji/scooter.webp';
import starArt from '@/images/emoji/star.webp';
import storeArt from '@/images/emoji/store.webp';
import thanksArt from '@/images/emoji/thanks.webp';

const art = {
  antenna: antennaArt,
  banknote: banknoteArt,
  barrier: barrierArt,
  basket: basketArt,
  bouquet: bouquetArt,
  cake: cakeArt,
  card: cardArt,
  cart: cartArt,
  envelope: envelopeArt,
  gift: giftArt,
  heart: heartArt,
  letter: letterArt,
  magnifier: magnifierArt,
  map: mapArt,
  package: packageArt,
  party: partyArt,
  pin: pinArt,
  purse: purseArt,
  receipt: receiptArt,
  scooter: scooterArt,
  star: starArt,
  store: storeArt,
  thanks: thanksArt,
};

export type EmojiName = keyof typeof art;

/** Decoration only: the text beside it carries the meaning. */
export function Emoji({ name, size = 48 }: { name: EmojiName; size?: number }): ReactElement {
  return <Image source={art[name]} accessibilityLabel="" aria-hidden style={{ width: size, height: size }} />;
}
