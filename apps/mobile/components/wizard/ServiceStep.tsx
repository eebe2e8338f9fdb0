import { ORDER_TYPES } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { switchService } from '@/components/shared/draft/entry';
import { Box } from '@/components/ui/Box';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SERVICE_LOOKS } from '@/lib/services';

import { StepScreen } from './StepScreen';

export function ServiceStep(): ReactElement {
  const { t } = useLingui();
  return (
    <StepScreen step="service" title={t`What do you need?`}>
      <Column>
        {ORDER_TYPES.map((type) => (
          <Box key={type} rows>
            <ListRow
              strong
              left={<Emoji name={SERVICE_LOOKS[type].art} />}
              title={SERVICE_LOOKS[type].action()}
              subtitle={SERVICE_LOOKS[type].pitch()}
              onPress={() => switchService(type)}
            />
          </Box>
        ))}
      </Column>
      <Text
        variant="small"
        tone="muted"
      >{t`What you have entered for each service is kept until you order it.`}</Text>
    </StepScreen>
  );
}
