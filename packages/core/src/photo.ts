/** The longer side of a stored photo. A licence that fills half of it has about 300 dots an inch. */
export const MAX_PHOTO_SIDE_PX = 2048;

/** Enough to judge the parking, and every ride sends one. */
export const PARKING_PHOTO_SIDE_PX = 1280;
