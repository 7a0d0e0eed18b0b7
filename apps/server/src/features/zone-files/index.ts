export { applyZoneFile, type ZoneImport, type ZoneRole } from './apply-zone-file';
export { readZoneFile, type ZoneFile } from './read-zone-file';
