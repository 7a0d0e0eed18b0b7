import polyline from '@mapbox/polyline';
import { distanceM } from '@scooter/core';
import { lat, lng, type LatLng } from '@scooter/core/api';
import Fastify from 'fastify';
import { z } from 'zod';
import type { StandIn } from '../stand-in';

const API_KEY = 'sandbox-routes-key';
const WALKING_M_PER_SECOND = 1.25;
/** Further than this there is no route, as between two cities across a sea. */
const LONGEST_WALK_M = 50_000;

const waypoint = z
  .object({ location: z.object({ latLng: z.object({ latitude: lat, longitude: lng }) }) })
  .transform(({ location: { latLng } }) => ({ lat: latLng.latitude, lng: latLng.longitude }));
const walkRequest = z.strictObject({
  origin: waypoint,
  destination: waypoint,
  travelMode: z.literal('WALK'),
});

/** Walks as on a street grid: north or south first, then east or west. */
function computeRoutes(origin: LatLng, destination: LatLng): object {
  const corner = { lat: destination.lat, lng: origin.lng };
  const metres = Math.round(distanceM(origin, corner) + distanceM(corner, destination));
  if (metres > LONGEST_WALK_M) return {};
  const encodedPolyline = polyline.encode(
    [origin, corner, destination].map((point) => [point.lat, point.lng]),
  );
  const route = {
    // Google leaves out a field that is zero.
    distanceMeters: metres || undefined,
    duration: `${Math.round(metres / WALKING_M_PER_SECOND)}s`,
    polyline: { encodedPolyline },
  };
  return { routes: [route] };
}

/** Stands in for the `computeRoutes` call of Google's Routes API. */
export async function startWalking(): Promise<StandIn> {
  const app = Fastify({ forceCloseConnections: true });
  app.post('/directions/v2::computeRoutes', ({ headers, body }, reply) => {
    if (headers['x-goog-api-key'] !== API_KEY) {
      return reply.status(403).send({ error: { code: 403, status: 'PERMISSION_DENIED' } });
    }
    const walk = walkRequest.safeParse(body);
    if (!walk.success || !headers['x-goog-fieldmask']) {
      return reply.status(400).send({ error: { code: 400, status: 'INVALID_ARGUMENT' } });
    }
    return reply.send(computeRoutes(walk.data.origin, walk.data.destination));
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { settings: { ROUTES_API_URL: url, ROUTES_API_KEY: API_KEY }, close: () => app.close() };
}
