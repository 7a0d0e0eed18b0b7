export const MIN_AGE = 18;
const MAX_AGE = 120;

/** Whole years between two `YYYY-MM-DD` dates. Born on 29 February, one ages on 1 March in other years. */
export function ageOn(birthDate: string, date: string): number {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = date.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? years : years - 1;
}

export function checkBirthDate(
  birthDate: string,
  today: string,
): 'ok' | 'too_young' | 'implausible' {
  const age = ageOn(birthDate, today);
  if (age < 0 || age > MAX_AGE) return 'implausible';
  return age < MIN_AGE ? 'too_young' : 'ok';
}

/** The date for checks that belong to no city, such as a birth date at sign-up. */
export function utcDateOf(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}
