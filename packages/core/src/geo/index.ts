export { distanceM, offsetByM } from './distance';
export { createParkingIndex, mayPark, PARKING_TOLERANCE_M, type ParkingIndex } from './parking';
