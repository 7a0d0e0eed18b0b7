import type { VehicleRow } from '@scooter/server';
import { twinBox } from '../../fleet/teltonika/imei';

/** A demo moped with a Teltonika box has a plate that says so, followed by its serial. */
export const BOX_PLATE_PREFIX = 'TFT ';

/** Among a city's mopeds, of which the first stand near its centre. Each make gets a third. */
const FITTED_INDEXES = [5, 6, 7, 50, 100, 150, 200, 225, 250];
const SERIALS_PER_CITY = 100;

export function fitBoxes<Row extends VehicleRow>(rows: Row[], cityIndex: number): Row[] {
  return rows.map((row, index) => {
    const place = FITTED_INDEXES.indexOf(index);
    if (place < 0) return row;
    const serial = (cityIndex + 1) * SERIALS_PER_CITY + place;
    return { ...row, ...twinBox(serial), plate: `${BOX_PLATE_PREFIX}${serial}`, isChecked: true };
  });
}
