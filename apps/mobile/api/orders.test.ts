import { keys } from './keys';
import { storeOrder } from './orders';
import { queryClient } from './query-client';

test.each([
  ['delivering', false],
  ['delivered', true],
])(
  'news of an order that is %s reloads the active list, and the history: %s',
  async (status, reloadsHistory) => {
    const lists = ['active', 'past'].map(keys.orderList);
    for (const list of lists) queryClient.setQueryData(list, { pages: [], pageParams: [] });
    storeOrder({ id: '1', revision: 1, status });
    await new Promise((done) => setTimeout(done));
    expect(lists.map((list) => queryClient.getQueryState(list).isInvalidated)).toEqual([
      true,
      reloadsHistory,
    ]);
  },
);
