import { toCalendarDate } from '../contexts/language/localDates';
import { useNow } from './useNow';

const MINUTE_MS = 60_000;

/** Today as `YYYY-MM-DD`: the server's time, in the phone's time zone. */
export function useToday(): string {
  return toCalendarDate(new Date(useNow(MINUTE_MS)));
}
