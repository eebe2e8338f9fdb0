import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { errorText } from '@/api/errors';
import { useAllOrders, useCourierBalances, usePeople, useSettlements } from '@/api/operator';
import type { PagedQuery } from '@/api/paging';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Emoji, type EmojiName } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';

import { FirstSteps } from './FirstSteps';

interface Queue {
  label: string;
  href: Href;
  list: PagedQuery<unknown>;
  needsAction?: boolean;
}

function QueueTile({ label, href, list, needsAction }: Queue): ReactElement {
  const count = list.data?.length;
  const lit = Boolean(needsAction && count);
  return (
    <Tappable onPress={() => router.push(href)} style={[styles.queue, lit && styles.lit]}>
      {list.isPending ? (
        <Skeleton width={32} height={40} />
      ) : (
        <Text variant="display" tone={lit ? 'warning' : 'text'}>
          {`${count ?? '–'}${list.hasNextPage ? '+' : ''}`}
        </Text>
      )}
      <Text variant="small">{label}</Text>
    </Tappable>
  );
}

export function OperatorHomeScreen(): ReactElement {
  const { t } = useLingui();
  const flagged = useAllOrders({ flagged: true });
  const queues: Queue[] = [
    { label: t`Flagged orders`, href: '/operator/orders?show=flagged', list: flagged, needsAction: true },
    {
      label: t`Unsettled cash`,
      href: '/operator/cash',
      list: useSettlements('unsettled'),
      needsAction: true,
    },
    {
      label: t`Courier applications`,
      href: '/operator/people?show=applied',
      list: usePeople({ applied: true }),
      needsAction: true,
    },
    {
      label: t`Active orders`,
      href: '/operator/orders?show=active',
      list: useAllOrders({ scope: 'active' }),
    },
  ];
  const unsettled = useCourierBalances().data?.length;
  const sections: { title: string; subtitle: string; art: EmojiName; href: Href }[] = [
    {
      title: t`All orders`,
      subtitle: t`Filter, inspect and cancel`,
      art: 'package',
      href: '/operator/orders',
    },
    {
      title: t`Suppliers`,
      subtitle: t`Approval, products and stock`,
      art: 'store',
      href: '/operator/suppliers',
    },
    {
      title: t`People`,
      subtitle: t`Courier roles and wallet payouts`,
      art: 'purse',
      href: '/operator/people',
    },
    {
      title: t`Couriers' accounts`,
      subtitle: unsettled === 0 ? t`Everyone is settled` : t`Cash taken, goods paid for and fees`,
      art: 'scooter',
      href: '/operator/couriers',
    },
    { title: t`Service areas`, subtitle: t`Where Errand delivers`, art: 'map', href: '/operator/areas' },
  ];

  return (
    <Screen wide title={t`Console`}>
      {flagged.error && (
        <Banner
          mood="danger"
          title={t`These figures may be out of date`}
          message={errorText(flagged.error)}
        />
      )}
      <FirstSteps />
      <View style={styles.grid}>
        {queues.map((queue) => (
          <QueueTile key={queue.label} {...queue} />
        ))}
      </View>
      <Heading>{t`Manage`}</Heading>
      <View style={styles.grid}>
        {sections.map(({ art, href, ...words }) => (
          <Box rows key={art} style={styles.section}>
            <ListRow
              {...words}
              strong
              left={<Emoji name={art} size={36} />}
              onPress={() => router.push(href)}
            />
          </Box>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  queue: {
    flexGrow: 1,
    flexBasis: { xs: '40%', md: '20%' },
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
  lit: { backgroundColor: theme.colors.warningSoft },
  section: { flexGrow: 1, flexBasis: { xs: '100%', md: '40%' }, justifyContent: 'center' },
}));
