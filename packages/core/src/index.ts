export * from './account';
export * from './geo';
export * from './http';
export * from './money';
export * from './palette';
export * from './rental';
export * from './ride';
export * from './vocabulary';
