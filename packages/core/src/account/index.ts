export * from './age';
export * from './contact';
export * from './licence';
export * from './name';
