import { cityDayStart, cityWeekStart, endedAt, orderCode, type CourierAccount } from '@errand/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useCourierAccount, useCourierEntries } from '@/api/couriers';
import { useOrders } from '@/api/orders';
import { EntryRow } from '@/components/shared/ledger/EntryRow';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import { useNow } from '@/lib/use-now';
import { useLeftJobs, type LeftJob } from '@/stores/left-jobs';
import { useServerNow } from '@/stores/live';

import { EarnedJobRow } from './EarnedJobRow';
import { GoodsToBringBack } from './GoodsToBringBack';
import { useJob } from './use-job';

type View = 'today' | 'week' | 'statement';

const MINUTE_MS = 60_000;

function earnedIn(account: CourierAccount, view: View): CourierAccount['earnedToday'] {
  return view === 'today' ? account.earnedToday : account.earnedThisWeek;
}

function Earned({ account, view }: { account: CourierAccount; view: View }): ReactElement {
  const { t } = useLingui();
  const { amount, jobs: count } = earnedIn(account, view);
  const jobs = plural(count, { one: '# job', other: '# jobs' });
  return (
    <Box accessible>
      <Text variant="small" tone="muted">
        {view === 'today' ? t`Earned today · ${jobs}` : t`Earned this week · ${jobs}`}
      </Text>
      <Text variant="display">{useFormat().money(amount)}</Text>
    </Box>
  );
}

/** What an operator will settle, and how it adds up. */
function ToSettle({
  account: { net, unsettled, lastSettlement },
}: {
  account: CourierAccount;
}): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const signed = (amount: number): string => `${amount < 0 ? '−' : ''}${money(Math.abs(amount))}`;
  const settled = lastSettlement && dateTime(lastSettlement.at);
  const owing = net > 0 ? t`To hand in` : t`Errand owes you`;
  return (
    <SummaryBox
      lines={[
        { label: t`Cash in your hands`, value: signed(unsettled.cash) },
        ...(unsettled.goods ? [{ label: t`Goods you paid for`, value: signed(unsettled.goods) }] : []),
        { label: t`Fees and tips`, value: signed(unsettled.earned) },
        ...(unsettled.adjusted ? [{ label: t`Adjustments`, value: signed(unsettled.adjusted) }] : []),
      ]}
      total={{
        label: net === 0 ? t`Nothing to settle` : owing,
        value: money(Math.abs(net)),
        detail: settled && t`Last settled ${settled}`,
      }}
    />
  );
}

function LeftJobRow({ id, type }: LeftJob): ReactElement | null {
  const { t } = useLingui();
  if (!useJob(id).left) return null;
  return (
    <ListRow
      title={`${SERVICE_LOOKS[type].name()} #${orderCode(id)}`}
      subtitle={t`No longer yours. Anything to file?`}
      onPress={() => router.push(`/job/${id}`)}
    />
  );
}

export function CourierAccountScreen(): ReactElement {
  const { t } = useLingui();
  const [view, setView] = useState<View>('today');
  const account = useCourierAccount();
  const entries = useCourierEntries();
  const past = useOrders('past');
  const now = useServerNow(MINUTE_MS);
  const leftJobs = useLeftJobs(useNow(MINUTE_MS));

  const since = view === 'today' ? cityDayStart(now) : cityWeekStart(now);
  const jobs = past.data?.filter((job) => job.courierPay && (endedAt(job) ?? 0) >= since);
  const hasMore =
    past.hasNextPage && (jobs?.length ?? 0) < (account.data ? earnedIn(account.data, view).jobs : 0);
  const views = { today: t`Today`, week: t`This week`, statement: t`Statement` };

  const list = {
    onRefresh: account.refetch,
    keyOf: ({ id }: { id: string }) => id,
    header: (
      <>
        <ChipRow>
          {(['today', 'week', 'statement'] as const).map((one) => (
            <Chip key={one} label={views[one]} selected={one === view} onPress={() => setView(one)} />
          ))}
        </ChipRow>
        {view !== 'statement' && (
          <QueryView query={account}>
            {(known) => (
              <>
                <Earned account={known} view={view} />
                <ToSettle account={known} />
              </>
            )}
          </QueryView>
        )}
        <GoodsToBringBack />
        {leftJobs.map((job) => (
          <LeftJobRow key={job.id} {...job} />
        ))}
      </>
    ),
    empty: (
      <EmptyState
        art="receipt"
        title={t`No jobs done yet`}
        message={t`Fees, cash and goods from your jobs are listed here.`}
      />
    ),
  };

  return (
    <Screen
      title={t`Earnings`}
      scroll={false}
      footer={<Button variant="outline" label={t`Back to jobs`} onPress={() => router.dismissTo('/')} />}
    >
      {view === 'statement' ? (
        <PagedList
          {...list}
          query={entries}
          renderItem={(entry) => (
            <EntryRow entry={entry} onPress={() => router.push(`/job/${entry.orderId}`)} />
          )}
        />
      ) : (
        <PagedList
          {...list}
          query={{ ...past, data: jobs, hasNextPage: hasMore } as typeof past}
          renderItem={(job) => <EarnedJobRow job={job} withDay={view === 'week'} />}
        />
      )}
    </Screen>
  );
}
