import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { StartOverQuestion } from '@/components/shared/draft/StartOverQuestion';
import { useExits } from '@/components/shared/draft/steps';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useDrafts } from '@/stores/draft';

/** The ways out of an order, other than back. */
export function StepMenu(): ReactElement {
  const { t } = useLingui();
  const { backTo, leave } = useExits();
  const type = useDrafts((state) => state.type);
  const [shown, setShown] = useState<'menu' | 'start-over'>();
  const close = (): void => setShown(undefined);
  const closing = (action: () => void) => (): void => {
    close();
    action();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t`More`}
        onPress={() => setShown('menu')}
        style={styles.button}
      />
      <Sheet open={shown === 'menu'} onClose={close} title={t`This order`}>
        <Column gap="xxs">
          <ListRow icon="bookmark-outline" title={t`Finish later`} right={null} onPress={closing(leave)} />
          <ListRow
            icon="swap-horizontal-outline"
            title={t`Choose another service`}
            right={null}
            onPress={closing(() => backTo('service'))}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t`Start over`}
            right={null}
            onPress={() => setShown('start-over')}
          />
        </Column>
      </Sheet>
      {shown === 'start-over' && (
        <StartOverQuestion type={type} onClose={close} onDone={() => backTo('items')} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ button: { marginRight: -theme.space.md } }));
