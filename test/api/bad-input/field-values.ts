const UNKNOWN_ID = '01234567-89ab-7def-8123-456789abcdef';
const UNLIMITED_TEXT_LENGTH = 5_000;
const UNLIMITED_ITEM_COUNT = 500;

const WRONG_TYPES = [undefined, null, 7, 'text', [{ a: 1 }, true]];
const BAD_TEXTS = ['', 'a\0b', '\ud800', '\u0301', `%_\\'"`];
const BAD_NUMBERS = [-1, 0, 0.001, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

const encodeCursor = (sortValue: string) => Buffer.from(UNKNOWN_ID + sortValue).toString('base64url');
const BAD_CURSORS = ['!', 'YWJj', ...['', 'text', '\0', '2027-02-30', '9'.repeat(30)].map(encodeCursor)];

/** A string field has a format when its pattern matches `example`. `extremes` are the first and last supported values. */
const STRING_FORMATS = [
  {
    example: '2027-03-02',
    extremes: ['1900-01-01', '2199-12-31'],
    impossibleValues: ['2027-02-30', '0000-01-01', '9999-12-31'],
  },
  { example: '2027-03', extremes: ['1900-01', '2199-12'], impossibleValues: ['2027-13', '0000-01'] },
  { example: '10:00', extremes: ['00:00', '23:59'], impossibleValues: ['24:00'] },
  {
    example: '2027-03-02T03:00:00Z',
    extremes: ['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59'],
    impossibleValues: ['2027-02-30T03:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
  },
];

/** For a union or a nullable field, the JSON Schema of its first member. */
const unwrapUnion = (schema) => {
  const firstMember = (schema.anyOf ?? schema.oneOf)?.[0];
  return firstMember ? unwrapUnion(firstMember) : { ...schema, type: [schema.type].flat()[0] };
};
const matchesPattern = (schema, text) => !!schema.pattern && new RegExp(schema.pattern).test(text);
// The extra digit tells a format from a looser pattern, such as that of a phone number.
const findFormat = (schema) =>
  STRING_FORMATS.find(
    ({ example }) => matchesPattern(schema, example) && !matchesPattern(schema, `${example}0`),
  );

/** A value for a field that the route's sample leaves out. */
function buildValidValue(fieldSchema) {
  const schema = unwrapUnion(fieldSchema);
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [
          name,
          buildValidValue(schema.properties?.[name] ?? schema.additionalProperties),
        ]),
      );
    case 'array':
      return [buildValidValue(schema.items)];
    case 'string':
      return matchesPattern(schema, UNKNOWN_ID) ? UNKNOWN_ID : (findFormat(schema)?.example ?? 'text');
    case 'boolean':
      return true;
    default:
      return 1;
  }
}

function listBadStrings(schema, wrongKindId: string) {
  if (schema.enum) return [...schema.enum, 'a\0b'];
  if (schema.format === 'base64url') return BAD_CURSORS;
  if (matchesPattern(schema, UNKNOWN_ID)) return [UNKNOWN_ID, 'a\0b', wrongKindId];
  const format = findFormat(schema);
  if (format) return [...format.extremes, ...format.impossibleValues, 'a\0b'];
  const maxLength = schema.maxLength ?? UNLIMITED_TEXT_LENGTH;
  return [...BAD_TEXTS, 'a'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
}

function listBadArrays(schema, items, wrongKindId: string) {
  const [firstItem = buildValidValue(schema.items), ...otherItems] = items;
  const maxItems = schema.maxItems ?? UNLIMITED_ITEM_COUNT;
  return [
    ...[0, 2, maxItems, maxItems + 1].map((itemCount) => Array(itemCount).fill(firstItem)),
    ...listBadValues(schema.items, firstItem, wrongKindId).map((item) => [item, ...otherItems]),
  ];
}

function listBadValues(fieldSchema, sampleValue, wrongKindId: string) {
  const schema = unwrapUnion(fieldSchema);
  const validValue = sampleValue ?? buildValidValue(schema);
  switch (schema.type) {
    case 'object':
      return [...WRONG_TYPES, ...listBadObjects(schema, validValue, wrongKindId)];
    case 'array':
      return [...WRONG_TYPES, ...listBadArrays(schema, validValue, wrongKindId)];
    case 'string':
      return [...WRONG_TYPES, ...listBadStrings(schema, wrongKindId)];
    case 'boolean':
      return WRONG_TYPES;
    default:
      return [...new Set([...WRONG_TYPES, ...BAD_NUMBERS, schema.minimum, schema.maximum])];
  }
}

/** The widest range, its reverse and both one-point extremes, for each pair of fields with one format. */
function listExtremeRanges(fields) {
  return STRING_FORMATS.flatMap((format) => {
    const [start, end] = fields.filter(({ schema }) => findFormat(schema) === format);
    if (!end) return [];
    return format.extremes.flatMap((startValue) =>
      format.extremes.map((endValue) => ({ [start.name]: startValue, [end.name]: endValue })),
    );
  });
}

/** Every numeric field at its maximum together, since their sum or product can overflow. */
function listCombinedMaximums(fields) {
  const entries = fields
    .filter(({ schema }) => schema.maximum)
    .map(({ name, schema }) => [name, schema.maximum]);
  return entries.length > 1 ? [Object.fromEntries(entries)] : [];
}

/**
 * Copies of `validObject` with a bad or extreme value, at any depth of the JSON Schema `objectSchema`.
 * Each id field also takes `wrongKindId`, an existing record of a kind that it does not expect.
 */
export function listBadObjects(objectSchema, validObject: object, wrongKindId: string): object[] {
  const fields = Object.keys(objectSchema.properties ?? validObject).map((name) => ({
    name,
    schema: unwrapUnion(objectSchema.properties?.[name] ?? objectSchema.additionalProperties),
  }));
  const overrides = [
    ...fields.flatMap(({ name, schema }) =>
      listBadValues(schema, validObject[name], wrongKindId).map((value) => ({ [name]: value })),
    ),
    ...listExtremeRanges(fields),
    ...listCombinedMaximums(fields),
  ];
  return overrides.map((override) => ({ ...validObject, ...override }));
}
