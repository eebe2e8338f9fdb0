import { i18n } from '@lingui/core';

import { messages as en } from '@/locales/en.po';
import { messages as vi } from '@/locales/vi.po';

i18n.load({ en, vi });
