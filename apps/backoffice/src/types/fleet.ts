import type { ItemOf } from './data';

export type MapVehicle = ItemOf<'GET /ops/cities/:id/fleet'>;
export type VehicleEvent = ItemOf<'GET /ops/vehicles/:id/history'>;
