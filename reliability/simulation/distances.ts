import type { Tally } from '../shared/tally';
import { requireNone } from '../shared/violation';
import type { Diary } from './fare-model';

const MAX_SHARE_OFF = 0.01;

function groupOf({ hasOdometer, wasUnheard }: Pick<Diary, 'hasOdometer' | 'wasUnheard'>): string {
  return `distances, ${hasOdometer ? 'odometer' : 'no odometer'}${wasUnheard ? ', unheard' : ''}`;
}

export function countDistance(tally: Tally, diary: Diary, billedM: number): void {
  const isOff = Math.abs(billedM - diary.riddenM) > Math.max(50, 0.05 * diary.riddenM);
  tally.add(groupOf(diary));
  if (isOff) tally.add(`${groupOf(diary)}: off`);
}

/** With no odometer, no server can measure a ride that it never heard of, so unheard ones are only counted. */
export function checkDistances(tally: Tally): void {
  const groups = [true, false].map((hasOdometer) => {
    const group = groupOf({ hasOdometer, wasUnheard: false });
    return { group, allowed: tally.of(group) * MAX_SHARE_OFF, off: tally.of(`${group}: off`) };
  });
  // Three standard deviations, or chance alone would fail short runs.
  requireNone(
    'distances are true',
    groups.filter(({ off, allowed }) => off > allowed + 3 * Math.sqrt(allowed)),
  );
}
