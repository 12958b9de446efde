import { expect, test } from 'vitest';
import { ERROR_STATUSES } from '@/contract/routes';
import { en } from '@/lib/i18n/locales/en';
import { vi } from '@/lib/i18n/locales/vi';

test.each(Object.entries({ en, vi }))('%s words exactly the error codes of the API', (_language, texts) => {
  expect(Object.keys(texts.errors).sort()).toEqual(Object.keys(ERROR_STATUSES).sort());
});
