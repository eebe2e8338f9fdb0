import type { ServiceArea } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { changeArea, useAreas } from '@/api/operator';
import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toast } from '@/lib/toast';

import { AddButton } from '../AddButton';
import { AreaSheet } from './AreaSheet';

function AreaRow({ area, onEdit }: { area: ServiceArea; onEdit: () => void }): ReactElement {
  const { t } = useLingui();
  const { mutate, isPending } = useMutation({
    mutationFn: (active: boolean) => changeArea(area.id, { active }),
    onError: (error) => toast.error(errorText(error)),
  });
  const { name } = area;
  return (
    <Box>
      <Row>
        <Column grow>
          <SwitchRow
            label={name}
            hint={area.active ? t`On: taking orders` : t`Off: no new orders`}
            value={area.active}
            disabled={isPending}
            onChange={mutate}
          />
        </Column>
        <IconButton icon="create-outline" label={t`Edit ${name}`} onPress={onEdit} />
      </Row>
    </Box>
  );
}

export function AreasScreen(): ReactElement {
  const { t } = useLingui();
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<ServiceArea>();
  return (
    <Screen
      scroll={false}
      title={t`Service areas`}
      right={<AddButton label={t`Add an area`} onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={useAreas()}
        keyOf={(area) => area.id}
        renderItem={(area) => <AreaRow area={area} onEdit={() => setEditing(area)} />}
        empty={
          <EmptyState
            art="map"
            title={t`No service areas yet`}
            message={t`Add one to start taking orders. Every stop of an order must lie in one area.`}
          />
        }
      />
      {adding && <AreaSheet onClose={() => setAdding(false)} />}
      {editing && <AreaSheet area={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
