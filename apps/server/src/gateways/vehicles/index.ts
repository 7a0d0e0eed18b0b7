export type * from './channel';
export * from './channels';
export * from './connection';
export * from './credentials';
export * from './link';
export * from './protocol';
export { DEFAULT_PROFILES } from './teltonika/profiles';
export * from './timing';
