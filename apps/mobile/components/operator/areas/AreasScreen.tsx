import type { ServiceArea } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { switchArea, useAreas } from '@/api/operator';
import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toast } from '@/lib/toast';

import { AddButton } from '../AddButton';
import { AreaSheet } from './AreaSheet';

function AreaSwitch({ area }: { area: ServiceArea }): ReactElement {
  const { t } = useLingui();
  const { mutate } = useMutation({
    mutationFn: (active: boolean) => switchArea(area.id, active),
    onError: (error) => toast.error(errorText(error)),
  });
  return (
    <Box>
      <SwitchRow
        label={area.name}
        hint={area.active ? t`On: taking orders` : t`Off: no new orders`}
        value={area.active}

        onChange={mutate}
      />
    </Box>
  );
}

export function AreasScreen(): ReactElement {
  const { t } = useLingui();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      scroll={false}
      title={t`Service areas`}
      right={<AddButton label={t`Add an area`} onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={useAreas()}
        keyOf={(area) => area.id}
        renderItem={(area) => <AreaSwitch area={area} />}
        empty={
          <EmptyState
            art="map"
            title={t`No service areas yet`}
            message={t`Add one to start taking orders. Every stop of an order must lie in one area.`}
          />
        }
      />
      {adding && <AreaSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
