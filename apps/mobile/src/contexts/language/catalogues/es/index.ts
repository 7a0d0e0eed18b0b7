export * from './account';
export * from './common';
export * from './licence';
export * from './map';
export * from './rentals';
export * from './ride';
export * from './signUp';
export * from './wallet';
export { receipt } from './receipt';
