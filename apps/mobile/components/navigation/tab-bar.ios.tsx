import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';

/** The bar lies over the screen, which shows through its blur. */
export const tabBarPosition = 'absolute';

export function tabBarGround(): ReactElement {
  return <BlurView tint="systemChromeMaterial" intensity={100} style={{ flex: 1 }} />;
}
