import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

const KNOWN_TAGS = new Map<string, MessageDescriptor>([
  ['gift', msg`Gift`],
  ['tea', msg`Tea`],
  ['flowers', msg`Flowers`],
  ['cake', msg`Cake`],
  ['coffee', msg`Coffee`],
  ['fruit', msg`Fruit`],
  ['sweets', msg`Sweets`],
  ['drinks', msg`Drinks`],
  ['bread', msg`Bread`],
  ['pantry', msg`Pantry`],
  ['meat', msg`Meat`],
  ['seafood', msg`Seafood`],
  ['vegetables', msg`Vegetables`],
  ['home', msg`Homeware`],
  ['plants', msg`Plants`],
  ['fashion', msg`Fashion`],
  ['stationery', msg`Stationery`],
  ['toys', msg`Toys`],
  ['birthday', msg`Birthday`],
  ['thanks', msg`Thanks`],
  ['love', msg`Love`],
  ['congratulations', msg`Congrats`],
  ['tet', msg`Tết`],
]);

export const TRANSLATED_TAGS = [...KNOWN_TAGS.keys()];

/** Known tags are translated. One that an operator made up is shown as they wrote it. */
export function useTagLabel(): (tag: string) => string {
  const { t } = useLingui();
  return (tag) => {
    const known = KNOWN_TAGS.get(tag);
    return known ? t(known) : tag.charAt(0).toUpperCase() + tag.slice(1);
  };
}

export function toggleTag(tags: string[], tag: string): string[] {
  return tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag];
}
