import type { VehicleRow } from '@scooter/server';
import { MAKES, twinBox } from '../../fleet/teltonika/imei';

/** A demo moped with a Teltonika box has a plate that says so, followed by its serial. */
export const BOX_PLATE_PREFIX = 'TFT ';

/** Among a city's mopeds, whose first eight stand near its centre. The makes take three each. */
const FITTED_INDEXES = [7, 200, 210, 6, 220, 230, 240, 250, 255];
const BOXES_PER_MAKE = FITTED_INDEXES.length / MAKES.length;
const SERIALS_PER_CITY = 100;

export function fitBoxes<Row extends VehicleRow>(rows: Row[], cityIndex: number): Row[] {
  return rows.map((row, index) => {
    const place = FITTED_INDEXES.indexOf(index);
    if (place < 0) return row;
    const serial = (cityIndex + 1) * SERIALS_PER_CITY + place;
    const box = twinBox(serial, MAKES[Math.floor(place / BOXES_PER_MAKE)]);
    return { ...row, ...box, plate: `${BOX_PLATE_PREFIX}${serial}`, isChecked: true };
  });
}
