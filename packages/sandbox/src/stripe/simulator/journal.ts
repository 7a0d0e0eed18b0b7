import {
  appendFileSync,
  closeSync,
  ftruncateSync,
  mkdirSync,
  openSync,
  readFileSync,
} from 'node:fs';
import { dirname } from 'node:path';

export interface Journal<Entry> {
  append(entry: Entry): void;
  close(): void;
}

const NEWLINE = 0x0a;

/** An append-only file of JSON lines. A last line that a kill cut short is dropped. */
export function openJournal<Entry>(path: string, replay: (entry: Entry) => void): Journal<Entry> {
  mkdirSync(dirname(path), { recursive: true });
  const file = openSync(path, 'a');
  const bytes = readFileSync(path);

  let start = 0;
  for (let end = bytes.indexOf(NEWLINE); end !== -1; end = bytes.indexOf(NEWLINE, start)) {
    replay(JSON.parse(bytes.toString('utf8', start, end)) as Entry);
    start = end + 1;
  }
  ftruncateSync(file, start);

  return {
    append: (entry) => {
      appendFileSync(file, `${JSON.stringify(entry)}\n`);
    },
    close: () => {
      closeSync(file);
    },
  };
}
