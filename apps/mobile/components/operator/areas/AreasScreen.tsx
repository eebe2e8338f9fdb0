import type { ServiceArea } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { changeArea, useAreas } from '@/api/operator';
import { ActionSheet } from '@/components/ui/ActionSheet';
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

function AreaRow({
  area,
  isLast,
  onEdit,
}: {
  area: ServiceArea;
  isLast: boolean;
  onEdit: () => void;
}): ReactElement {
  const { t } = useLingui();
  const [asking, setAsking] = useState(false);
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
            onChange={(active) => (!active && isLast ? setAsking(true) : mutate(active))}
          />
        </Column>
        <IconButton icon="create-outline" label={t`Edit ${name}`} onPress={onEdit} />
      </Row>
      {asking && (
        <ActionSheet
          danger
          title={t`Switch off the last area?`}
          message={t`Nobody can order until one is on again. Orders already placed carry on.`}
          confirmLabel={t`Switch it off`}
          action={() => changeArea(area.id, { active: false })}
          onDone={() => setAsking(false)}
          onClose={() => setAsking(false)}
        />
      )}
    </Box>
  );
}

export function AreasScreen(): ReactElement {
  const { t } = useLingui();
  const areas = useAreas();
  const lastOn = (areas.data?.filter(({ active }) => active).length ?? 0) <= 1;
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<ServiceArea>();
  return (
    <Screen
      scroll={false}
      title={t`Service areas`}
      right={<AddButton label={t`Add an area`} onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={areas}
        keyOf={(area) => area.id}
        renderItem={(area) => <AreaRow area={area} isLast={lastOn} onEdit={() => setEditing(area)} />}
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
