import type { ItemOf } from './data';

export type MapVehicle = ItemOf<'GET /ops/cities/:id/fleet'>;
