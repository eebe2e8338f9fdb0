import { useState, type ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';

interface Props {
  source: string;
  label: string;
  size?: number;
  /** With it, the photo is as wide as its parent. */
  aspectRatio?: number;
}

/** A small photo that opens large enough to read a receipt. */
export function PhotoThumb({ source, label, size, aspectRatio }: Props): ReactElement {
  const { theme } = useUnistyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={label} onPress={() => setOpen(true)}>
        <Picture
          source={source}
          size={aspectRatio ? undefined : (size ?? theme.size.touch)}
          aspectRatio={aspectRatio}
        />
      </Tappable>
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <Picture source={source} label={label} aspectRatio={3 / 4} fit="contain" />
      </Sheet>
    </>
  );
}
