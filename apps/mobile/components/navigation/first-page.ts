import { Platform } from 'react-native';

import { useSession } from '@/stores/session';

// SignInGate would lead there too, but only after the router has drawn the way to Home.
if (Platform.OS === 'web' && location.pathname === '/' && !useSession.getState().token)
  history.replaceState(null, '', '/welcome');
