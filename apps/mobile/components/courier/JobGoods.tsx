import { cargoOf, nameIn, parcelsOf, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { StopMarker } from '@/components/shared/map/Markers';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useLang } from '@/lib/i18n';

import { parcelNumber } from './job-stops';
import { collectWords, packageLabel, stopName } from './wording';

interface Props {
  job: Order;
  stop: Stop;
}

/** At a shop, only that shop's. */
function Lines({ job, stop }: Props): ReactElement | null {
  const { t } = useLingui();
  const lang = useLang();
  const items = job.items.filter(({ supplierId }) => !stop.supplierId || supplierId === stop.supplierId);
  if (items.length === 0) return null;
  const some = items.length < job.items.length ? t`Items from this shop` : t`Items`;
  return (
    <Column>
      <Heading>{cargoOf(job) === 'list' ? t`Shopping list` : some}</Heading>
      <Box rows>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={nameIn(lang, item)}
            subtitle={item.note && `“${item.note}”`}
            left={item.photo ? <Picture source={item.photo} size={48} /> : undefined}
            right={
              item.soldOut ? (
                <Text variant="label" tone="danger">{t`Sold out`}</Text>
              ) : (
                <Text variant="strong">{`×\u00a0${item.qty}`}</Text>
              )
            }
          />
        ))}
      </Box>
    </Column>
  );
}

/** With several drop-offs: whose parcels are loaded here, or given back. */
function Parcels({ job, stop }: Props): ReactElement | null {
  const { t } = useLingui();
  const parcels = parcelsOf(job);
  const loading = stop.tasks.includes('load');
  if (parcels.length < 2 || !(loading || stop.kind === 'return')) return null;
  const title = loading ? t`Which parcel is whose` : t`Parcels to give back`;
  return (
    <Column role="group" aria-label={title}>
      <Heading>{title}</Heading>
      {loading && (
        <Text variant="small" tone="muted">{t`Ask the sender, and mark each with its number.`}</Text>
      )}
      <Box rows>
        {parcels
          .filter(({ state }) => state !== 'done')
          .map((parcel) => (
            <ListRow
              key={parcel.id}
              left={<StopMarker number={parcelNumber(job, parcel)} />}
              title={stopName(parcel)}
              subtitle={[parcel.placeName, loading && collectWords(parcel)].filter(Boolean).join(' · ')}
            />
          ))}
      </Box>
    </Column>
  );
}

export function JobGoods({ job, stop }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <Lines job={job} stop={stop} />
      <Parcels job={job} stop={stop} />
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
