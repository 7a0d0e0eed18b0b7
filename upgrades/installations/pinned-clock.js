// `serve` has no setting for its clock, so this is loaded ahead of it and replaces `Date`.
import { readFileSync } from 'node:fs';

const nowMs = () => Number(readFileSync(process.env.PINNED_CLOCK_FILE, 'utf8'));

Date.now = nowMs;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args, newTarget) =>
    Reflect.construct(RealDate, args.length > 0 ? args : [nowMs()], newTarget),
});
