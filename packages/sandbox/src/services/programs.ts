import { execFile } from 'node:child_process';
import { delimiter } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

export const run = promisify(execFile);

/** Looks on PATH, then in the folders where Debian puts what it keeps off PATH. */
export function findProgram(name: string, advice: string, folders: string[] = []): string {
  const path = [process.env.PATH, ...folders].join(delimiter);
  const program = which.sync(name, { path, nothrow: true });
  if (!program) throw new Error(`${name} is not installed. ${advice}`);
  return program;
}
