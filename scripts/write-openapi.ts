import { mkdirSync, writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from './openapi-document';

mkdirSync('docs', { recursive: true });
writeFileSync('docs/openapi.json', `${JSON.stringify(buildOpenApiDocument())}\n`);
