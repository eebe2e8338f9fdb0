import '@/styles/unistyles';

import { cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { chooseLang } from '@/lib/i18n';
import { storage } from '@/lib/storage';
import { useLocation } from '@/stores/location';
import { useSession } from '@/stores/session';

import { resetDevice } from './device';

configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive when they like, which is rarely inside act().
const logError = console.error;
console.error = (...details) => {
  if (!/not wrapped in act|not configured to support act/.test(String(details[0]))) logError(...details);
};

// The test renderer has no native views, so a sheet cannot find its scroller's.
const warn = console.warn;
console.warn = (...details) => {
  if (!/scrollable node handle/.test(String(details[0]))) warn(...details);
};

// Nothing is collected by a timer, which would keep the test process alive.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });

afterEach(() => {
  cleanup();
  useSession.setState(useSession.getInitialState(), true);
  useLocation.setState(useLocation.getInitialState());
  queryClient.clear();
  resetDevice();
  chooseLang('en');
  storage.clearAll();
});
