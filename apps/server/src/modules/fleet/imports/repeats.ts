import { IDENTIFIER_NAMES, IDENTIFIERS, plateKey } from '@scooter/core';
import type { VehicleRow } from '../types';

/** Remembers the rows so far, and says which of them a row repeats. */
export class Repeats {
  private readonly rowByKey = new Map<string, number>();

  find(row: VehicleRow, rowNumber: number): string | undefined {
    for (const field of IDENTIFIERS) {
      const value = row[field];
      const first = value && this.earlier(`${field} ${plateKey(value)}`, rowNumber);
      if (first) return `${IDENTIFIER_NAMES[field]} ${value} is also in row ${first}`;
    }
    return undefined;
  }

  earlier(key: string, rowNumber: number): number | undefined {
    const first = this.rowByKey.get(key);
    if (first === undefined) this.rowByKey.set(key, rowNumber);
    return first;
  }
}
