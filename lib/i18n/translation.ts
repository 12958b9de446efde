import type { ErrorCode } from '@/contract/routes';

/** The keys of an English text table, less its `_one` forms: Vietnamese has no plural. */
export type Translation<Texts> = {
  [Key in keyof Texts as Key extends `${string}_one` ? never : Key]: Texts[Key] extends string | string[]
    ? Texts[Key]
    : Translation<Texts[Key]>;
};

interface ErrorTexts {
  errors: Record<ErrorCode, string>;
  fieldErrors: { invalid: string; required: string };
}

/** Each area words its own refusals and field errors; they are looked up by code alone, so they are merged. */
export function combineAreas<Areas extends Record<string, object>>(areas: Areas): Areas & ErrorTexts {
  const tables: Partial<ErrorTexts>[] = Object.values(areas);
  return {
    ...areas,
    errors: Object.assign({}, ...tables.map((table) => table.errors)),
    fieldErrors: Object.assign({}, ...tables.map((table) => table.fieldErrors)),
  };
}
