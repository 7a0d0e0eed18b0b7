export * from './fair-meter';
export * from './fare';
export * from './start-check';
export * from './trip-states';
