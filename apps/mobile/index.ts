// Themes and the language must be ready before the router loads any screen.
import './styles/unistyles';
import './lib/i18n';
// The system can wake the app for a position without showing any screen.
import './components/courier/background-positions';
import './components/navigation/first-page';
import 'expo-router/entry';

import { prefetchConfig } from './api/config';

// Welcome's form and every map wait for it, so it travels while the first page is drawn.
prefetchConfig();
