import type { Platform } from '../platform';

export function wireProfile(_platform: Platform, _needs?: object): object {
  return {};
}
