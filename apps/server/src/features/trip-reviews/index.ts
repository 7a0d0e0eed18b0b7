import type { ReviewContext } from './context';
import { addDisputeRoutes } from './disputes';
import { addParkingPhotoRoutes } from './parking-photos';

export function openTripReviews(context: ReviewContext): void {
  addDisputeRoutes(context);
  addParkingPhotoRoutes(context);
}
