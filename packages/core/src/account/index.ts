export * from './age';
export * from './contact';
export * from './eligibility';
export * from './licence';
export * from './name';
export * from './push';
