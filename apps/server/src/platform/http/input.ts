import { id, type Endpoint } from '@scooter/core/api';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal, refuse } from '../refusal';
import { inEveryLanguage } from '../texts';
import { wordLimit } from './limit-wording';

const zodMessages = inEveryLanguage((language) => z.locales[language]().localeError);
const idParams = z.record(z.string(), id);
const MAX_JSON_DEPTH = 32;
const utf8 = new TextDecoder();

export interface Input {
  params: Record<string, string>;
  query: unknown;
  body: unknown;
}

/** Parses a value, or throws a 400 that names each wrong field in the caller's language. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  if (parsed.error.issues.every(isUnknownReference)) throw refuse.not_found();
  const fields = inEveryLanguage((language) => {
    const issues = schema.safeParse(value, { error: zodMessages[language] }).error?.issues ?? [];
    return Object.fromEntries(
      issues
        .slice(0, 20)
        .map((issue) => [
          issue.path.join('.') || 'body',
          wordLimit(issue, language) ?? issue.message,
        ]),
    );
  });
  const summary = inEveryLanguage((language) =>
    Object.entries(fields[language])
      .map(([path, message]) => `${path}: ${message}`)
      .join('; '),
  );
  throw new Refusal(400, 'invalid_input', summary, fields);
}

/** To a client an id is any string, so one that cannot be ours names a missing record, as in a path. */
function isUnknownReference(issue: z.core.$ZodIssue): boolean {
  return issue.code === 'invalid_format' && String(issue.path.at(-1)).endsWith('Id');
}

/** Compiles the endpoint's schemas once, for all its requests. */
export function inputReader(endpoint: Endpoint): (request: FastifyRequest) => Input {
  const params = z.compile(endpoint.params ?? idParams);
  const query = endpoint.query && z.compile(endpoint.query);
  const body = endpoint.body && z.compile(endpoint.body);
  const takesBytes = endpoint.upload?.as === 'bytes';
  return (request) => {
    const path = params.safeParse({ ...(request.params as object) });
    if (!path.success) throw refuse.not_found();
    return {
      params: path.data as Record<string, string>,
      query: query && parseInput(query, request.query),
      body: body ? parseInput(body, readJson(request)) : takesBytes ? bytesOf(request) : undefined,
    };
  };
}

export function bytesOf(request: FastifyRequest): Buffer {
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

export function readJson(request: FastifyRequest): unknown {
  const value = parseJson(bytesOf(request));
  if (nestsDeeperThan(value, MAX_JSON_DEPTH)) throw refuse.too_deep({ levels: MAX_JSON_DEPTH });
  return value;
}

function nestsDeeperThan(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, levels - 1));
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes) || '{}');
  } catch {
    throw refuse.bad_json();
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
