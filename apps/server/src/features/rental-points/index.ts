export { listPoints } from './listing';
export { instantAt, todayAt } from './local-time';
export { addRentalPointRoutes } from './routes';
export { createPoint, type PointForm } from './saving';
export {
  findOffer,
  findPoint,
  isInStock,
  lockPoint,
  releaseStock,
  takeStock,
  type Stay,
} from './stock';
export type { Offer, Point } from './tables';
