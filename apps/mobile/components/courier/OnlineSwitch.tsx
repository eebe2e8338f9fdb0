import type { CourierState } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { setCourierOnline } from '@/api/couriers';
import { errorText } from '@/api/errors';
import { locate } from '@/components/shared/location/location';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { offerNotices } from '@/lib/notices';
import { standInCentre, useLocation } from '@/stores/location';

import { LocationNotice } from './LocationNotice';

async function switchTo(online: boolean): Promise<'done' | 'no_position'> {
  const position = online ? await locate({ ask: true }) : null;
  if (online && !position) return 'no_position';
  await setCourierOnline({ online, ...position });
  // A locked phone cannot ask, and that is when a new job needs a notification.
  if (online) void offerNotices().catch(() => undefined);
  return 'done';
}

function leaveCentre(): void {
  standInCentre(false);
  void locate({ ask: true });
}

export function OnlineSwitch({ state }: { state: CourierState }): ReactElement {
  const { t } = useLingui();
  const standsInCentre = useLocation((location) => location.standsInCentre);
  const change = useMutation({ mutationFn: switchTo });
  const restingHint = state.online ? t`You get jobs within 5 km.` : t`You get no new jobs.`;

  return (
    <>
      <Box>
        <SwitchRow
          label={t`Online`}
          hint={change.isPending && change.variables ? t`Finding your position…` : restingHint}
          value={change.isPending ? change.variables : state.online}
          disabled={change.isPending}
          onChange={change.mutate}
        />
        <FieldError message={change.error && errorText(change.error)} />
      </Box>
      <LocationNotice needed={state.online || state.jobId !== undefined || change.data === 'no_position'} />
      {standsInCentre && (
        <Banner
          mood="neutral"
          icon="sparkles-outline"
          title={t`Demo: you are standing in the city centre`}
          action={{ label: t`Use my real location`, onPress: leaveCentre }}
        />
      )}
    </>
  );
}
