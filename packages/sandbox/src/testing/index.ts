import { afterAll } from 'vitest';
import { startTestSandbox, type TestSandbox, type TestSandboxOptions } from './test-sandbox';

export { Client, type Reply } from './client';
export { Driver, Rider } from './driver';
export { startTestSandbox, TEST_START, TestSandbox } from './test-sandbox';

/** One sandbox for a test file: `const sandbox = await useSandbox()` at its top. */
export async function useSandbox(options?: TestSandboxOptions): Promise<TestSandbox> {
  const sandbox = await startTestSandbox(options);
  afterAll(sandbox.close);
  return sandbox;
}
