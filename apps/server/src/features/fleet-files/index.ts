export { readFleetFile } from './read-fleet-file';
export { type FleetRow, plateKey } from './row';
