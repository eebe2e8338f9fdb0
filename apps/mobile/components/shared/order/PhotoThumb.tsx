import { useState, type ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';

interface Props {
  source: string;
  label: string;
  size?: number;
}

/** A small photo that opens large enough to read a receipt. */
export function PhotoThumb({ source, label, size }: Props): ReactElement {
  const { theme } = useUnistyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={label} onPress={() => setOpen(true)}>
        <Picture source={source} size={size ?? theme.size.touch} />
      </Tappable>
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <Picture source={source} label={label} aspectRatio={3 / 4} fit="contain" />
      </Sheet>
    </>
  );
}
