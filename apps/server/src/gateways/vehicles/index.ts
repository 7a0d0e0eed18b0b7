export * from './connection';
export * from './credentials';
export * from './link';
export * from './protocol';

export * from './timing';
