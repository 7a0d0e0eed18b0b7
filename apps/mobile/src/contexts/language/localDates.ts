/** The phone's own calendar day. `toISOString` would turn a European midnight into yesterday. */
export function toCalendarDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Local noon of that day, which no clock change can move to another day. */
export function toLocalDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}
