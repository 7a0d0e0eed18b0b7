export * from './best-price';
export * from './fair-meter';
export * from './fare';
export * from './limits';
export * from './live-trip';
export * from './motion';
export * from './parking-spot';
export * from './start-check';
