/** One spelling for each number, so that spacing or case cannot make one licence count as two. */
export function normaliseLicenceNumber(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s./\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Countries number their licences in many ways, so staff judge the rest against the photos. */
export function isLicenceNumber(typed: string): boolean {
  return /^[\p{L}\p{N}]{4,40}$/u.test(normaliseLicenceNumber(typed));
}

/** A licence is valid through its expiry day. Both dates are `YYYY-MM-DD`. */
export function isLicenceValidOn(expiry: string, date: string): boolean {
  return date <= expiry;
}
