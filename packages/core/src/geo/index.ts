export { distanceM, METRES_PER_DEGREE_LAT, metresPerDegreeLng, offsetByM } from './distance';
export {
  createParkingIndex,
  mayPark,
  PARKING_TOLERANCE_M,
  type ParkingIndex,
  type Way,
} from './parking';
