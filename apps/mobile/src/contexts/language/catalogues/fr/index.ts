export * from './common';
export * from './map';
export * from './rentals';
export * from './ride';
export * from './wallet';
