export { readFleetFile } from './read-fleet-file';
export type { FleetRow, FleetTarget } from './row';
