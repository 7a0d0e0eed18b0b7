// The entry of the import worker. It loads only the file readers, and none of the server.
export { importZones } from './modules/cities/zone-files/import-zones';
export { importFleet } from './modules/fleet/imports/read-fleet-file';
