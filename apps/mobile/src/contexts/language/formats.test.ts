import { runInThisContext } from 'node:vm';
import { formatsFor } from './formats';
import { toCalendarDate, toLocalDate } from './localDates';

// Jest hands tests a copy of process.env, and only the real one sets the time zone.
const env: NodeJS.ProcessEnv = runInThisContext('process.env');

describe.each(['Europe/Madrid', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'on a phone in %s',
  (timeZone) => {
    const ownTimeZone = env.TZ;
    beforeAll(() => void (env.TZ = timeZone));
    afterAll(() => void (ownTimeZone ? (env.TZ = ownTimeZone) : delete env.TZ));

    it('a date picked at local midnight, or just before it, keeps its day', () => {
      expect(new Date(2028, 1, 29).getTimezoneOffset()).not.toBe(0);
      expect(toCalendarDate(new Date(2028, 1, 29, 0, 0))).toBe('2028-02-29');
      expect(toCalendarDate(new Date(2028, 1, 29, 23, 59))).toBe('2028-02-29');
    });

    it('a day on which the clocks change is shown and picked as itself', () => {
      expect(toCalendarDate(toLocalDate('2027-03-28'))).toBe('2027-03-28');
      expect(formatsFor('fr-FR').calendarDate('2027-09-05')).toBe('5 sept. 2027');
    });
  },
);

it('writes money and distances the local way', () => {
  expect(formatsFor('en-GB').money(1250, 'EUR')).toBe('€12.50');
  expect(formatsFor('it-IT').money(1250, 'EUR')).toBe('12,50\u00a0€');
  expect([12.4, 999.6, 1540].map(formatsFor('es-ES').distance)).toEqual(['12 m', '1 km', '1,5 km']);
});

it('writes durations and timers, never below zero', () => {
  const { duration, clock } = formatsFor('en-GB');
  expect([45, 725, 3600, 3900].map(duration)).toEqual(['45 s', '12 min', '1 h', '1 h 05 min']);
  expect([-3, 249.9, 3849].map(clock)).toEqual(['00:00', '04:09', '1:04:09']);
});
