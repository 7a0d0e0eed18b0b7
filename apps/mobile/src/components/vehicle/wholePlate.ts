/** A plate that wraps to the next line whole, since half of one reads as another number. */
export const wholePlate = (plate: string): string => plate.replaceAll(' ', '\u00a0');
