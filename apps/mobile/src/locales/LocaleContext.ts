import type { Settings } from '@tiantian/core';
import { createContext, use } from 'react';

import { EN_STRINGS, type Strings } from './en';
import { ZH_HANS_STRINGS } from './zhHans';

type Locale = Exclude<Settings['language'], 'system'>;

export const STRINGS_BY_LOCALE: Record<Locale, Strings> = { en: EN_STRINGS, 'zh-Hans': ZH_HANS_STRINGS };

export const LocaleContext = createContext<Locale>('en');

export function resolveLocale(language: Settings['language'], deviceLanguageCode: string | null): Locale {
  if (language !== 'system') return language;
  return deviceLanguageCode === 'zh' || deviceLanguageCode === 'yue' ? 'zh-Hans' : 'en';
}

export function useLocale(): Locale {
  return use(LocaleContext);
}

export function useStrings(): Strings {
  return STRINGS_BY_LOCALE[useLocale()];
}
