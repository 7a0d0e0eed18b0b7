import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Clock } from '@scooter/server';
import { sync as writeFileAtomically } from 'write-file-atomic';

/** Real time plus whatever was skipped, which is kept between runs. Tests may stop it at an instant. */
export class SandboxClock implements Clock {
  private readonly file: string;
  private skippedMs: number;

  constructor(
    dataDir: string,
    private readonly frozenAt?: Date,
  ) {
    this.file = join(dataDir, 'skipped-ms');
    this.skippedMs = existsSync(this.file) ? Number(readFileSync(this.file, 'utf8')) : 0;
  }

  now(): Date {
    return new Date((this.frozenAt?.getTime() ?? Date.now()) + this.skippedMs);
  }

  skip(ms: number): void {
    this.skippedMs += Math.round(ms);
    writeFileAtomically(this.file, String(this.skippedMs));
  }
}
