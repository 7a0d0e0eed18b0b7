export { Fleet } from './fleet';
export { type Linked, RecencyList } from './recency-list';
export type * from './types';
export { describeVehicle, isLowOnBattery, isRentable, isSilent } from './vehicle';
export { withJsonArray } from './json-array';
export { DEFAULT_FULL_RANGE_KM } from './import-batch';
