import { nameIn, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useLang } from '@/lib/i18n';

import { packageLabel } from './wording';

export function JobGoods({ job }: { job: Order }): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  return (
    <>
      {job.items.length > 0 && (
        <Column>
          <Heading>{job.type === 'purchase' ? t`Shopping list` : t`Items`}</Heading>
          <Box rows>
            {job.items.map((item) => (
              <ListRow
                key={item.id}
                title={nameIn(lang, item)}
                left={item.photo ? <Picture source={item.photo} size={48} /> : undefined}
                right={<Text variant="strong">{`×\u00a0${item.qty}`}</Text>}
              />
            ))}
          </Box>
        </Column>
      )}
      {job.package && (
        <Column>
          <Heading>{t`Package`}</Heading>
          <Box>
            <Text>{packageLabel(job.package)}</Text>
            {job.package.photo ? (
              <Picture
                source={job.package.photo}
                label={t`Photo of the package`}
                aspectRatio={4 / 3}
                fit="contain"
              />
            ) : null}
          </Box>
        </Column>
      )}
      {!job.gift && Boolean(job.note) && (
        <Column>
          <Heading>{t`Note from the customer`}</Heading>
          <Text selectable>{job.note}</Text>
        </Column>
      )}
    </>
  );
}
