import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatVnd, groupDigits } from '@/contract/rules/money';
import { formatDate } from '@/contract/rules/time';
import type { Language } from '@/contract/schemas';
import { formatDecimal, formatDuration } from '@/lib/format';
import { en } from './locales/en';
import { vi } from './locales/vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function toSupportedLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'en' ? 'en' : 'vi';
}

export function getLanguage(): Language {
  return toSupportedLanguage(i18next.language);
}

/** Starts in the device's language. Texts format a value as `{{amountVnd, vnd}}`, or with grouped, decimal or date. */
export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    lng: toSupportedLanguage(getLocales()[0]?.languageCode),
    fallbackLng: false,
    resources: { vi: { translation: vi }, en: { translation: en } },
    // React renders strings as text, so escaping would only show as entities.
    interpolation: { escapeValue: false },
  });
  const { formatter } = i18next.services;
  formatter?.add('vnd', (amountVnd: number) => formatVnd(amountVnd));
  formatter?.add('grouped', (value: number) => groupDigits(value));
  formatter?.add('decimal', (value: number) => formatDecimal(value));
  formatter?.add('date', (date: string) => formatDate(date));
  formatter?.add('duration', (seconds: number) => formatDuration(seconds));
  formatter?.add('bytes', (bytes: number) => (bytes < 1e6 ? `${bytes / 1e3} kB` : `${bytes / 1e6} MB`));
}
