export * from './minimum-charge';
export * from './split';
