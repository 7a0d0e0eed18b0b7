// Worker threads do not inherit a TypeScript loader. The build replaces this file with a bundle.
import { tsImport } from 'tsx/esm/api';

export const { importZones, importFleet } = await tsImport('./import-tasks.ts', import.meta.url);
