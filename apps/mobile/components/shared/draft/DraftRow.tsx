import type { OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { SERVICE_LOOKS } from '@/lib/services';
import { useDraft } from '@/stores/draft';

import { draftWords } from './unfinished';

export function DraftRow({ type, onPress }: { type: OrderType; onPress?: () => void }): ReactElement {
  const { t } = useLingui();
  const service = SERVICE_LOOKS[type].name();
  return (
    <ListRow
      strong
      left={<Emoji name={SERVICE_LOOKS[type].art} size={36} />}
      title={t`Unfinished: ${service}`}
      subtitle={useDraft(type, (draft) => draftWords(type, draft))}
      right={null}
      onPress={onPress}
    />
  );
}
