import { expect, test } from 'vitest';
import committedDocument from '@/docs/openapi.json';
import committedEndpoints from '@/lib/api/endpoints.json';
import { buildEndpointTable } from '@/scripts/endpoint-table';
import { buildOpenApiDocument } from '@/scripts/openapi-document';

test('docs/openapi.json matches the route table (npm run build:openapi)', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});

test('lib/api/endpoints.json matches the route table (npm run build:openapi)', () => {
  expect(committedEndpoints).toEqual(buildEndpointTable());
});
