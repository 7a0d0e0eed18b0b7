import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_IMPORT_BYTES } from '@scooter/core/api';
import { decodeText, parseJson } from '@scooter/server';
import type { z } from 'zod';

/** A folder of GBFS files. Whatever goes wrong with one is reported with the file's path. */
export class FeedFolder {
  constructor(private readonly dir: string) {
    if (!statSync(dir, { throwIfNoEntry: false })?.isDirectory()) {
      throw new Error(`${dir} is not a folder. --city takes a folder of GBFS files.`);
    }
  }

  has(name: string): boolean {
    return existsSync(join(this.dir, name));
  }

  readJson<Schema extends z.ZodType>(name: string, schema: Schema): z.output<Schema> {
    const bytes = this.readBytes(name);
    return this.blame(name, () => {
      const parsed = schema.safeParse(parseJson(decodeText(bytes)));
      if (parsed.success) return parsed.data;
      const issues = parsed.error.issues.slice(0, 3);
      throw new Error(
        issues.map(({ path, message }) => `${path.join('.') || 'The file'}: ${message}.`).join(' '),
      );
    });
  }

  readBytes(name: string): Buffer {
    const path = join(this.dir, name);
    return this.blame(name, () => {
      if (!this.has(name)) throw new Error('The file is missing.');
      if (statSync(path).size > MAX_IMPORT_BYTES) {
        throw new Error(`The file is larger than ${MAX_IMPORT_BYTES / 1024 ** 2} MB.`);
      }
      return readFileSync(path);
    });
  }

  blame<Value>(name: string, read: () => Value): Value {
    try {
      return read();
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      throw new Error(`${join(this.dir, name)}: ${cause} No city was added.`, { cause: error });
    }
  }
}
