import { installSandbox } from './sandbox';
import { installServe } from './serve';

export { ADMIN_EMAIL, FULL_RANGE_KM, type Installation } from './installation';

export const INSTALLS = { folder: installSandbox, postgres: installServe };

export type Storage = keyof typeof INSTALLS;
