import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
} from 'zod-openapi';
import { hasJsonBody, type Route } from '@/contract/route';
import { ERROR_STATUSES, routes } from '@/contract/routes';
import { binaryOutputSchema } from '@/contract/schemas';
import { version } from '@/package.json';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

const problemSchema = z
  .looseObject({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(ERROR_STATUSES)),
  })
  .meta({ id: 'Problem' });

function describeRequestBody(route: Route, fields: z.ZodObject): ZodOpenApiRequestBodyObject | undefined {
  if (route.maxUploadBytes) {
    return {
      content: {
        'multipart/form-data': {
          schema: { type: 'object', properties: { file: BINARY_SCHEMA }, required: ['file'] },
        },
      },
    };
  }
  return hasJsonBody(route) ? { content: { 'application/json': { schema: fields } } } : undefined;
}

function describeOperation(operationId: string, route: Route): ZodOpenApiOperationObject {
  const pathSegments = route.path.split('/');
  const pickFields = (isInPath: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(
        Object.entries(route.input.shape).filter(([name]) => pathSegments.includes(`:${name}`) === isInPath),
      ),
    );
  const content =
    route.output === binaryOutputSchema
      ? { '*/*': { schema: BINARY_SCHEMA } }
      : { 'application/json': { schema: route.output } };

  return {
    operationId,
    summary: route.summary,
    description: `Access: ${[route.access].flat().join(', ')}`,
    security: route.access === 'public' ? [] : undefined,
    requestParams: { path: pickFields(true), ...(!hasJsonBody(route) && { query: pickFields(false) }) },
    requestBody: describeRequestBody(route, pickFields(false)),
    responses: {
      [route.status ?? 200]: { description: 'Success', content },
      default: {
        description: 'A refusal',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeOperation(name, route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Senlam API', version },
    security: [{ session: [] }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
