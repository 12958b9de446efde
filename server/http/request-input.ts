import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from '@/contract/api-error';
import { LIMITS } from '@/contract/limits';
import { toFieldIssue } from '@/contract/problem';
import { hasJsonBody, type Route } from '@/contract/route';

const MAX_REPORTED_ISSUES = 20;

const rawBodies = new WeakMap<IncomingMessage, Buffer>();
const readJson = promisify(
  express.json({
    limit: LIMITS.jsonBytes,
    verify: (request, _response, body) => rawBodies.set(request, body),
  }),
);

export function getRawBody(request: Request): Buffer | undefined {
  return rawBodies.get(request);
}

async function readJsonBody(request: Request, response: Response): Promise<void> {
  try {
    await readJson(request, response);
  } catch (error) {
    const isTooLarge = error instanceof Error && 'status' in error && error.status === 413;
    throw isTooLarge
      ? new ApiError('too_large', { limitBytes: LIMITS.jsonBytes })
      : createFieldError('body', 'invalid');
  }
  const isUnparsed = request.body === undefined && Number(request.headers['content-length']) > 0;
  if (isUnparsed || Array.isArray(request.body)) throw createFieldError('body', 'invalid');
}

async function readUpload(request: Request, response: Response, limitBytes: number): Promise<void> {
  const readFile = promisify(
    multer({ limits: { fileSize: limitBytes, files: 1, fields: 10 } }).single('file'),
  );
  try {
    await readFile(request, response);
  } catch (error) {
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge ? new ApiError('too_large', { limitBytes }) : createFieldError('file', 'invalid');
  }
  if (!request.file) throw createFieldError('file', 'required');
}

/** Reads the body and validates it, or the query, together with the path parameters. */
export async function readInput(route: Route, request: Request, response: Response): Promise<unknown> {
  if (route.maxUploadBytes) await readUpload(request, response, route.maxUploadBytes);
  if (hasJsonBody(route)) await readJsonBody(request, response);

  const result = route.input.safeParse({
    ...(hasJsonBody(route) ? request.body : request.query),
    ...request.params,
  });
  if (result.success) return result.data;
  throw new ApiError('invalid_input', {
    issues: result.error.issues.slice(0, MAX_REPORTED_ISSUES).map(toFieldIssue),
  });
}

/** Tells a retry from a different request that reuses an idempotency key. */
export function hashRequest(route: Route, input: unknown, request: Request): Buffer {
  return createHash('sha256')
    .update(JSON.stringify([route.method, route.path, input]))
    .update(request.file?.buffer ?? '')
    .digest();
}
