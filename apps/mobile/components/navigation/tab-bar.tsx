import type { ReactElement } from 'react';

export const tabBarPosition: 'absolute' | 'relative' = 'relative';

export function tabBarGround(): ReactElement | null {
  return null;
}
