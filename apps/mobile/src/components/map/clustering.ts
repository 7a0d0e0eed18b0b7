import type { LatLng } from '@scooter/core/api';
import Supercluster from 'supercluster';
import type { Bounds, MapPlace, MapVehicle, Viewport } from '../../types/map';

/** Native maps stutter past about this many markers. */
export const MAX_MARKERS = 150;
/** The selected pin, its outline and the rider's dot are markers too. */
const MAX_GROUPS = MAX_MARKERS - 3;
const CLUSTER_RADIUS_PT = 54;
/** From this zoom on, neighbours in one parking bay get a pin each. */
const STREET_ZOOM = 18;
/** The share of the view that is filled beyond each edge, so that a short pan shows no gap. */
const MARGIN = 0.2;

interface Placed extends LatLng {
  id: string;
}

/** One item, or a cluster. A cluster's `leader` gives it a key that outlives most updates. */
export interface Group<Item> {
  leader: Item;
  count: number;
  at: LatLng;
}

export function withMargin([west, south, east, north]: Bounds): Bounds {
  const x = (east - west) * MARGIN;
  const y = (north - south) * MARGIN;
  return [west - x, south - y, east + x, north + y];
}

function within<Item extends LatLng>(
  items: readonly Item[],
  [west, south, east, north]: Bounds,
): Item[] {
  return items.filter(({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north);
}

/** Indexes the one zoom in view: every change to the fleet needs a new index, so it must be cheap. */
function indexAt<Item extends Placed>(
  items: readonly Item[],
  zoom: number,
  radiusPt: number,
): Supercluster<{ leader: Item }, { leader: Item }> {
  const index = new Supercluster<{ leader: Item }, { leader: Item }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: zoom < STREET_ZOOM ? radiusPt : 0,
    minPoints: zoom < STREET_ZOOM ? 2 : Infinity,
    map: ({ leader }) => ({ leader }),
    reduce: (cluster, { leader }) => {
      if (leader.id < cluster.leader.id) cluster.leader = leader;
    },
  });
  return index.load(
    items.map((leader) => ({
      type: 'Feature',
      properties: { leader },
      geometry: { type: 'Point', coordinates: [leader.lng, leader.lat] },
    })),
  );
}

/** The pins for a view. Where they would be too many, they are clustered as if from further out. */
function group<Item extends Placed>(
  items: readonly Item[],
  viewport: Viewport,
  radiusPt: number,
): Group<Item>[] {
  const zoom = Math.max(0, Math.floor(viewport.zoom));
  const filled = withMargin(viewport.bounds);
  // The second margin keeps whole the clusters that stand on the edge of the first.
  const index = indexAt(within(items, withMargin(filled)), zoom, radiusPt);
  const features = index.getClusters(filled, zoom);
  if (features.length > MAX_GROUPS && zoom > 0) {
    return group(items, { ...viewport, zoom: zoom - 1 }, radiusPt);
  }
  return features.map(({ properties, geometry: { coordinates } }) => {
    const { leader } = properties;
    if (!('cluster' in properties)) return { leader, count: 1, at: leader };
    const [lng = leader.lng, lat = leader.lat] = coordinates;
    return { leader, count: properties.point_count, at: { lat, lng } };
  });
}

export function groupVehicles(
  vehicles: readonly MapVehicle[],
  viewport: Viewport,
): Group<MapVehicle>[] {
  return group(vehicles, viewport, CLUSTER_RADIUS_PT);
}

/** Places are few and have names, so they merge only where they would overlap at this very zoom. */
export function groupPlaces(places: readonly MapPlace[], viewport: Viewport): Group<MapPlace>[] {
  return group(places, viewport, CLUSTER_RADIUS_PT / 2 ** (viewport.zoom % 1));
}
