import { ORDER_TYPES, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { SERVICE_ART } from '@/components/tracking/wording';
import { Box } from '@/components/ui/Box';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { switchService } from './entry';
import { StepScreen } from './StepScreen';

export function ServiceStep(): ReactElement {
  const { t } = useLingui();
  const words: Record<OrderType, [string, string]> = {
    gift: [t`Send a gift`, t`Pick a present, and write the card that goes with it`],
    purchase: [t`Buy for me`, t`A courier buys your list at any store you name`],
    shop: [t`Shop`, t`Goods from our checked suppliers, brought to you`],
    delivery: [t`Deliver`, t`A package from one place to another`],
    collect: [t`Collect cash`, t`A courier collects money and returns it to you`],
  };

  return (
    <StepScreen step="service" title={t`What do you need?`}>
      <Column>
        {ORDER_TYPES.map((type) => (
          <Box key={type} rows>
            <ListRow
              strong
              left={<Emoji name={SERVICE_ART[type]} />}
              title={words[type][0]}
              subtitle={words[type][1]}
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
