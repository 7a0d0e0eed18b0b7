import type { LatLng } from '@scooter/core/api';
import type { Client } from '@scooter/sandbox/testing/client';

/** The middle of one of a city's no-parking areas. */
export async function noParkingSpot(client: Client, cityId: string): Promise<LatLng> {
  const params = { id: cityId };
  const { noParkingPolygons } = await client.call('GET /cities/:id/zones', { params });
  for (const [outline] of noParkingPolygons.flatMap(({ coordinates }) => coordinates)) {
    const mean = (axis: number) =>
      outline.reduce((sum, point) => sum + point[axis], 0) / outline.length;
    const query = { lat: mean(1), lng: mean(0) };
    if (!(await client.call('GET /cities/:id/parking', { params, query })).allowed) return query;
  }
  throw new Error('The city has no no-parking area');
}
