import { expect, test } from 'vitest';
import committedDocument from '@/docs/openapi.json';
import { buildOpenApiDocument } from '@/scripts/openapi-document';

test('docs/openapi.json matches the route table (npm run build:openapi)', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});
