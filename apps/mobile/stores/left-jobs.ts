import { TIMINGS, type Order } from '@errand/core';

import { createUserStore } from './user-store';

export interface LeftJob extends Pick<Order, 'id' | 'type'> {
  leftAt: number;
}

/** The server lists no job that a courier has lost, yet a receipt or a report can be filed on it for a day. */
const useLeft = createUserStore<{ jobs: LeftJob[] }>({
  name: 'left-jobs',
  version: 1,
  initial: { jobs: [] },
});

function recent(jobs: LeftJob[], now: number): LeftJob[] {
  return jobs.filter(({ leftAt }) => now - leftAt < TIMINGS.lateFilingMs);
}

export function noteLeftJob({ id, type }: Order): void {
  const leftAt = Date.now();
  useLeft.setState(({ jobs }) => ({
    jobs: [{ id, type, leftAt }, ...recent(jobs, leftAt).filter((job) => job.id !== id)],
  }));
}

export function useLeftJobs(now: number): LeftJob[] {
  return recent(useLeft().jobs, now);
}
