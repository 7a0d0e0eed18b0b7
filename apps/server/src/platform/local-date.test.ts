import { expect, it } from 'vitest';
import { dateIn } from './local-date';

it('turns the date at each zone’s own midnight', () => {
  const before = new Date('2030-06-01T18:14:59.999Z');
  const after = new Date('2030-06-01T18:15:00.000Z');
  expect(dateIn('Asia/Kathmandu', before)).toBe('2030-06-01');
  expect(dateIn('Asia/Kathmandu', after)).toBe('2030-06-02');
  expect(dateIn('Europe/Rome', after)).toBe('2030-06-01');
});
