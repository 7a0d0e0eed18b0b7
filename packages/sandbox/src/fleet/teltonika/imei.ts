export const MAKES = ['askoll', 'govecs', 'outputs'] as const;
export type Make = (typeof MAKES)[number];

/** No real device's IMEI begins with 00, which is kept for tests. */
const TWIN_PREFIX = '00102030';

function luhnDigit(digits: string): number {
  const sum = [...digits].reduce((total, digit, index) => {
    const weighted = Number(digit) * (1 + (index % 2));
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

/** A simulated box, as the columns of an import. Without a make, serials (to 99,999) take each in turn. */
export function twinBox(serial: number, make?: Make): { imei: string; profile: Make } {
  const profile = make ?? MAKES[serial % MAKES.length] ?? MAKES[0];
  const digits = `${TWIN_PREFIX}${MAKES.indexOf(profile)}${String(serial).padStart(5, '0')}`;
  return { imei: `${digits}${luhnDigit(digits)}`, profile };
}

/** What a simulated box is really wired to, whatever profile the server has. Undefined for a real box. */
export const makeOf = (imei: string): Make | undefined =>
  imei.startsWith(TWIN_PREFIX) ? MAKES[Number(imei[TWIN_PREFIX.length])] : undefined;
