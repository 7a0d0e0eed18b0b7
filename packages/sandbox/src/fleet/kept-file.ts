import { existsSync, readFileSync } from 'node:fs';
import { sync as writeFileAtomically } from 'write-file-atomic';

export function readKept<Value>(file: string): Value | undefined {
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Value) : undefined;
}

export function writeKept(file: string, value: unknown): void {
  writeFileAtomically(file, JSON.stringify(value), { mode: 0o600 });
}
