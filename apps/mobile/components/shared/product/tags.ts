import { OCCASIONS, TAG_LABELS, wordsOf } from '@errand/core';
import { useLang } from '@/lib/i18n';

export const TRANSLATED_TAGS = [...TAG_LABELS.keys()];

/** Known tags are translated. One that an operator made up is shown as they wrote it. */
export function useTagLabel(): (tag: string) => string {
  const lang = useLang();
  return (tag) => TAG_LABELS.get(tag)?.[lang] ?? tag.charAt(0).toUpperCase() + tag.slice(1);
}

export function toggleTag(tags: string[], tag: string): string[] {
  return tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag];
}

/** The occasion that a search is for, by its chip or typed in either language. */
export function occasionOf(tags: string[], typed: string): string | undefined {
  const spaced = (text: string): string => ` ${wordsOf(text).join(' ')} `;
  const isTyped = (tag: string): boolean =>
    Object.values(TAG_LABELS.get(tag) ?? {}).some((label) => spaced(typed).includes(spaced(label)));
  return OCCASIONS.find((occasion) => tags.includes(occasion)) ?? OCCASIONS.find(isTyped);
}
