import type { ReactElement } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useUnistyles } from 'react-native-unistyles';

import { useReducedMotion } from '@/lib/use-reduced-motion';

/** Fills its parent with the look of something that is loading. */
export function Shimmer(): ReactElement {
  const { surface, border } = useUnistyles().theme.colors;
  const still = useReducedMotion();
  return (
    <ContentLoader
      width="100%"
      height="100%"
      animate={!still}
      backgroundColor={surface}
      foregroundColor={border}
    >
      <Rect width="100%" height="100%" />
    </ContentLoader>
  );
}
