import './intl';

import type { Lang } from '@errand/core';
import { i18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { Platform } from 'react-native';

// A web export cuts these to the public pages' messages.
import { messages as en } from '@/locales/en.po';
import { messages as vi } from '@/locales/vi.po';

import { deviceLanguages } from './device-languages';
import { storage } from './storage';

const CHOICE_KEY = 'lang';

function isLang(code: unknown): code is Lang {
  return code === 'vi' || code === 'en';
}

function activate(lang: Lang): void {
  i18n.activate(lang);
  if (Platform.OS === 'web') document.documentElement.lang = lang;
}

export function currentLang(): Lang {
  return i18n.locale === 'en' ? 'en' : 'vi';
}

/** The language in use; the component draws again when it changes. */
export function useLang(): Lang {
  useLingui();
  return currentLang();
}

export function chooseLang(lang: Lang): void {
  storage.set(CHOICE_KEY, lang);
  activate(lang);
}

i18n.load({ en, vi });
activate([storage.getString(CHOICE_KEY), ...deviceLanguages()].find(isLang) ?? 'vi');
