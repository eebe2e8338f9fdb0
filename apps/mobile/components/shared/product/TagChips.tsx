import { GIFT_TAG } from '@errand/core';
import type { ReactElement } from 'react';

import { useTags } from '@/api/products';
import { Chip, ChipRow } from '@/components/ui/Chip';

import { useTagLabel } from './tags';

interface Props {
  onPress: (tag: string) => void;
  /** Without it, the chips lead somewhere and have no state. */
  selected?: string[];
  /** Shown first, so that they are in sight. */
  leading?: string[];
  without?: readonly string[];
}

export function TagChips({ onPress, selected, leading = [], without }: Props): ReactElement {
  const tagLabel = useTagLabel();
  // The one fixed tag holds the row's place until the others have loaded.
  const tags = new Set([...leading, ...(useTags().data ?? [GIFT_TAG])]);
  return (
    <ChipRow>
      {[...tags]
        .filter((tag) => !without?.includes(tag))
        .map((tag) => (
          <Chip
            key={tag}
            label={tagLabel(tag)}
            selected={selected?.includes(tag)}
            onPress={() => onPress(tag)}
          />
        ))}
    </ChipRow>
  );
}
