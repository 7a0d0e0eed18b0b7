import { toLocalDate } from './localDates';

type Instant = string | number;

export interface Formats {
  money: (cents: number, currency: string) => string;
  date: (instant: Instant) => string;
  time: (instant: Instant) => string;
  dateTime: (instant: Instant) => string;
  /** A `YYYY-MM-DD` day, which is the same in every time zone. */
  calendarDate: (date: string) => string;
  distance: (metres: number) => string;
  percent: (pct: number) => string;
  /** "45 s", "12 min" or "1 h 05 min". */
  duration: (seconds: number) => string;
  /** "04:09" or "1:04:09". */
  clock: (seconds: number) => string;
}

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

/** An `Intl` formatter is slow to make, and every row of a list needs several. */
function reuse<Value>(made: Map<string, Value>, key: string, make: () => Value): Value {
  const value = made.get(key) ?? make();
  made.set(key, value);
  return value;
}

const madeFormats = new Map<string, Formats>();

export function formatsFor(locale: string): Formats {
  // A formatter keeps the time zone that it was made in, and a phone travels.
  const key = `${locale} ${new Date().getTimezoneOffset()}`;
  return reuse(madeFormats, key, () => createFormats(locale));
}

function createFormats(locale: string): Formats {
  const day = new Intl.DateTimeFormat(locale, DAY);
  const time = new Intl.DateTimeFormat(locale, TIME);
  const dayAndTime = new Intl.DateTimeFormat(locale, { ...DAY, ...TIME });
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const currencies = new Map<string, Intl.NumberFormat>();
  const moneyIn = (currency: string): Intl.NumberFormat =>
    reuse(
      currencies,
      currency,
      () => new Intl.NumberFormat(locale, { style: 'currency', currency }),
    );

  return {
    money: (cents, currency) => moneyIn(currency).format(cents / 100),
    date: (instant) => day.format(new Date(instant)),
    time: (instant) => time.format(new Date(instant)),
    dateTime: (instant) => dayAndTime.format(new Date(instant)),
    calendarDate: (date) => day.format(toLocalDate(date)),
    distance: (metres) =>
      Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${decimal.format(metres / 1000)} km`,
    percent: (pct) => percent.format(pct / 100),
    duration,
    clock,
  };
}

// The unit symbols are the same in all four languages.
function duration(totalSeconds: number): string {
  const { hours, minutes, seconds } = split(totalSeconds);
  if (hours > 0) return minutes > 0 ? `${hours} h ${pad(minutes)} min` : `${hours} h`;
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}

function clock(totalSeconds: number): string {
  const { hours, minutes, seconds } = split(totalSeconds);
  const withinHour = `${pad(minutes)}:${pad(seconds)}`;
  return hours > 0 ? `${hours}:${withinHour}` : withinHour;
}

function split(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  const whole = Math.max(0, Math.floor(totalSeconds));
  return {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}

const pad = (value: number): string => String(value).padStart(2, '0');
