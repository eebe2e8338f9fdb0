import type { OperatorDay } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { errorText } from '@/api/errors';
import { useDay } from '@/api/operator';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Emoji, type EmojiName } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { FirstSteps } from './FirstSteps';
import { NeedRow } from './NeedRow';

function Day({ day: { from, takings, activeOrders, needs, moreNeeds } }: { day: OperatorDay }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const date = format.date(from);
  const signed = (amount: number): string => `${amount < 0 ? '−' : ''}${format.money(Math.abs(amount))}`;
  const parts = [
    { label: t`To couriers`, amount: -takings.couriers },
    { label: t`To suppliers`, amount: -takings.suppliers },
    { label: t`Refunds`, amount: -takings.refunds },
    { label: t`Corrections`, amount: takings.corrections },
  ].filter(({ amount }) => amount !== 0);

  return (
    <View style={styles.halves}>
      <Column role="group" aria-label={t`Today`} style={styles.half}>
        <Heading>{t`Today, ${date}`}</Heading>
        <SummaryBox
          lines={[
            { label: t`Orders under way`, value: String(activeOrders) },
            { label: t`Orders finished`, value: String(takings.orders) },
            { label: t`Sales`, value: signed(takings.sales) },
            ...parts.map(({ label, amount }) => ({ label, value: signed(amount) })),
          ]}
          total={{ label: t`Errand's share`, value: signed(takings.errand) }}
        />
      </Column>
      <Column style={styles.half}>
        <Heading>{t`Needs you`}</Heading>
        <Box rows>
          {needs.map((need, index) => (
            <NeedRow key={`${need.id} ${index}`} need={need} />
          ))}
          {needs.length === 0 && <ListRow icon="checkmark-circle-outline" title={t`Nothing is waiting`} />}
        </Box>
        {moreNeeds && <Text variant="small" tone="muted">{t`More will appear as you deal with these.`}</Text>}
      </Column>
    </View>
  );
}

export function OperatorHomeScreen(): ReactElement {
  const { t } = useLingui();
  const day = useDay();
  const sections: [title: string, subtitle: string, art: EmojiName, href: Href][] = [
    [t`All orders`, t`Find one by code, name or phone`, 'package', '/operator/orders'],
    [t`Suppliers`, t`Products, hours and payments`, 'store', '/operator/suppliers'],
    [t`People`, t`Roles, wallets and amounts due`, 'purse', '/operator/people'],
    [t`Couriers' accounts`, t`Cash taken, goods paid for and fees`, 'scooter', '/operator/couriers'],
    [t`Collected cash`, t`Held for customers`, 'banknote', '/operator/cash'],
    [t`Transfers`, t`Money into your bank account`, 'card', '/operator/transfers'],
    [t`Withdrawals`, t`Money out of wallets`, 'receipt', '/operator/withdrawals'],
    [t`Service areas`, t`Where Errand delivers`, 'map', '/operator/areas'],
    [t`Settings`, t`Bank account, share, hotline and terms`, 'barrier', '/operator/settings'],
  ];

  return (
    <Screen wide title={t`Console`}>
      {day.isRefetchError && (
        <Banner mood="danger" title={t`These figures may be out of date`} message={errorText(day.error)} />
      )}
      <FirstSteps />
      <QueryView query={day}>{(loaded) => <Day day={loaded} />}</QueryView>
      <Heading>{t`Manage`}</Heading>
      <View style={styles.grid}>
        {sections.map(([title, subtitle, art, href]) => (
          <Box rows key={art} style={styles.section}>
            <ListRow
              strong
              title={title}
              subtitle={subtitle}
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
  halves: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.lg },
  half: { flexGrow: 1, flexBasis: { xs: '100%', md: '40%' } },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  section: { flexGrow: 1, flexBasis: { xs: '100%', md: '30%' }, justifyContent: 'center' },
}));
