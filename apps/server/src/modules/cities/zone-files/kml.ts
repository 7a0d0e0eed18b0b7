import { DOMParser, onErrorStopParsing, type Element } from '@xmldom/xmldom';
import { FileProblem } from '../../../platform/files';
import {
  checkNesting,
  joinShapes,
  SKIPPED,
  toLngLat,
  type LngLat,
  type RawPolygon,
  type Shapes,
} from './shapes';

const NOT_AREAS = new Set(['Point', 'LineString', 'LinearRing', 'Track', 'Model', 'GroundOverlay']);

/**
 * Read from the XML itself: KML converters drop a point that they cannot parse and turn picture
 * overlays into polygons, and either would silently change where riders may park.
 */
export function readKml(text: string): Shapes {
  const root = parseXml(text);
  if (root?.localName !== 'kml' && root?.localName !== 'Document') {
    throw new FileProblem('invalid_kml', 'The file is XML but not KML. Use GeoJSON, KML or GBFS.');
  }
  return readElement(root, 0);
}

function parseXml(text: string): Element | null {
  let cause = '';
  const parser = new DOMParser({
    onError(level, message) {
      cause = message.slice(0, 200);
      if (level !== 'warning') onErrorStopParsing();
    },
  });
  try {
    return parser.parseFromString(text, 'text/xml').documentElement;
  } catch {
    throw new FileProblem('invalid_kml', `The file is not valid KML: ${cause}.`);
  }
}

function readElement(element: Element, depth: number): Shapes {
  checkNesting(depth);
  const name = element.localName ?? '';
  if (name === 'Polygon') return { polygons: [readPolygon(element)], skipped: 0 };
  if (NOT_AREAS.has(name)) return SKIPPED;
  if (name === 'NetworkLink') {
    throw new FileProblem(
      'kml_network_link',
      'The file has a NetworkLink, which points to zones kept elsewhere. Export the map again with its data in the file.',
    );
  }
  const shapes = joinShapes([...element.children].map((child) => readElement(child, depth + 1)));
  const isEmptyPlacemark = name === 'Placemark' && shapes.polygons.length + shapes.skipped === 0;
  return isEmptyPlacemark ? SKIPPED : shapes;
}

function readPolygon(polygon: Element): RawPolygon {
  const ringsOf = (boundary: string): LngLat[][] =>
    childrenNamed(polygon, boundary)
      .flatMap((element) => childrenNamed(element, 'LinearRing'))
      .flatMap((ring) => childrenNamed(ring, 'coordinates'))
      .map((coordinates) => readRing(coordinates.textContent ?? ''));
  const [outer = []] = ringsOf('outerBoundaryIs');
  return [outer, ...ringsOf('innerBoundaryIs')];
}

function readRing(text: string): LngLat[] {
  // KML forbids spaces around a tuple's commas, but Google Earth takes them, so people type them.
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ').filter(Boolean);
  return tuples.map((tuple) => {
    const numbers = tuple.split(',');
    const [x, y] = numbers.length <= 3 ? numbers : [];
    return toLngLat(x, y);
  });
}

function childrenNamed(parent: Element, name: string): Element[] {
  return [...parent.children].filter((child) => child.localName === name);
}
