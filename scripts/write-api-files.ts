import { writeFileSync } from 'node:fs';
import { buildEndpointTable } from './endpoint-table';
import { buildOpenApiDocument } from './openapi-document';

writeFileSync('docs/openapi.json', `${JSON.stringify(buildOpenApiDocument())}\n`);
writeFileSync('lib/api/endpoints.json', `${JSON.stringify(buildEndpointTable())}\n`);
