import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { endSession } from '@/stores/session';
import { storedText } from '@/testing/app';
import { newCustomer } from '@/testing/session';

import { keys } from './keys';
import { persistOptions, queryClient } from './query-client';

test('a save of the cache that a sign-out overtakes writes nothing of that user', async () => {
  await newCustomer();
  const save = () => {
    queryClient.setQueryData(keys.order('1'), { note: 'Bí mật' });
    return persistQueryClientSave({ queryClient, ...persistOptions });
  };
  const overtaken = save();
  endSession('signed_out');
  await overtaken;
  expect(storedText()).not.toContain('Bí mật');

  await newCustomer();
  await save();
  expect(storedText()).toContain('Bí mật');
});

test('replies that were saved before stops had tasks are dropped, even by an app of the same version', async () => {
  await newCustomer();
  const restored = async (buster) => {
    queryClient.setQueryData(keys.order('1'), { stops: [{ seq: 1 }] });
    await persistQueryClientSave({ queryClient, ...persistOptions, buster });
    queryClient.clear();
    await persistQueryClientRestore({ queryClient, ...persistOptions });
    return queryClient.getQueryData(keys.order('1'));
  };
  expect(await restored(persistOptions.buster)).toBeDefined();
  expect(await restored(Constants.expoConfig?.version)).toBeUndefined();
});
