import { endpoints } from '@scooter/core/api';
import { useSandbox } from '@scooter/sandbox/testing';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, it } from 'vitest';

const sandbox = await useSandbox({ demo: false });
const document = await sandbox.call('GET /openapi.json');

it('is valid OpenAPI 3.1', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

it('describes every endpoint', () => {
  const described = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(Object.keys(endpoints).sort());
});
