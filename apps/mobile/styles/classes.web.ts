import type { ViewStyle } from 'react-native';
import { getWebProps } from 'react-native-unistyles/web';

interface Classes extends ViewStyle {
  $$css: true;
  className: string;
}

/** One for each sequence of styles that has been seen. */
interface Combination {
  classes?: Classes;
  next: WeakMap<object, Combination>;
}

const unstyled: Combination = { classes: { $$css: true, className: '' }, next: new WeakMap() };

// Unistyles drops a rule with its last element, and rewrites its whole sheet to do so. This one never leaves.
const keeper = document.createElement('div');

function classesOf(styles: object[]): Classes {
  let known = unstyled;
  for (const style of styles) {
    const next = known.next.get(style) ?? { next: new WeakMap() };
    known.next.set(style, next);
    known = next;
  }
  if (!known.classes) {
    const { className, ref } = getWebProps<HTMLElement>(styles);
    ref?.(keeper);
    known.classes = { $$css: true, className };
  }
  return known.classes;
}

/**
 * Splits a `style` prop, working out each combination's class only once.
 * Plain objects may hold any number (a bar's width, a heading), so they stay inline and make no rule.
 */
export function webStyle(style: unknown): [Classes, ...object[]] {
  const fromSheets: object[] = [];
  const inline: object[] = [];
  for (const part of [style].flat(Infinity))
    if (part) (Object.keys(part)[0]?.startsWith('unistyles_') ? fromSheets : inline).push(part);
  return [classesOf(fromSheets), ...inline];
}
