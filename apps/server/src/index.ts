export { paths } from './paths';
export * from './platform';
export { createServer, type Server } from './server';
export { NO_ZONES, timeZoneNamed, type NewCity } from './features/cities';
export type { LiveVehicle, Placement, VehicleRow } from './features/fleet';
export { decodeText, parseJson } from './features/text-files';
export { applyZoneFile, readZoneFile, type ZoneFile } from './features/zone-files';
export { readContact, updateRider } from './features/riders';
