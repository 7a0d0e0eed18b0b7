import type { StandIn, StandInOptions } from '../stand-in';
import { plant, type CitySeed } from './city-seed';
import { demoCities } from './demo';
import { describeFolder } from './folder/describe';
import { readCityFolder } from './folder/read-city-folder';

export { demoCities, plant, readCityFolder, type CitySeed };

/** Every folder is read here, before the server exists, so a bad one changes nothing. */
export function startCities(options: StandInOptions): StandIn {
  const folders = [...new Set(options.cityFolders)].map((dir) => ({
    dir,
    read: readCityFolder(dir),
  }));
  return {
    async attach({ server }) {
      for (const seed of options.demo ? demoCities() : []) await plant(server, seed);
      for (const { dir, read } of folders) {
        const isKnown = server.cities.findBySource(read.city.source) !== undefined;
        await plant(server, read);
        for (const line of describeFolder(dir, read)) options.report(line);
        if (isKnown) options.report('  This city was added before, and stays as it is');
      }
    },
  };
}
