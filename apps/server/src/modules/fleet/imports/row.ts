import type { VehicleType } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { describeFarPoint, isWithinReach } from '../../../platform/files';
import { COLUMNS, type Column, type Header } from './header';

export interface FleetRow extends LatLng {
  plate: string;
  type: VehicleType;
}

const MAX_PLATE_LENGTH = 40;
const MAX_DEGREES = { lat: 90, lng: 180 };
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const TYPES = new Map<string, VehicleType>([
  ['scooter', 'scooter'],
  ['escooter', 'scooter'],
  ['moped', 'scooter'],
  ['bike', 'bike'],
  ['ebike', 'bike'],
  ['bicycle', 'bike'],
]);

/** A row's vehicle, or everything that is wrong with the row. */
export function readRow(cells: string[], header: Header, centre: LatLng): FleetRow | string[] {
  if (cells.slice(header.width).some((cell) => cell.trim() !== '')) {
    return ['it has more cells than the header; put quotes around decimal commas'];
  }
  const problems: string[] = [];
  const cell = (column: Column): string =>
    (cells[header.positions[column]] ?? '').replace(/\s+/g, ' ').trim();
  const garbled = COLUMNS.find((column) => /[\p{Cc}\uFFFD]/u.test(cell(column)));
  if (garbled) return [`${garbled} has an unreadable character; save the file as "CSV UTF-8"`];
  const plate = readPlate(cell('plate'), problems);
  const type = readType(cell('type'), problems);
  const point = {
    lat: readDegrees('lat', cell('lat'), problems),
    lng: readDegrees('lng', cell('lng'), problems),
  };
  if (!Number.isNaN(point.lat + point.lng) && !isWithinReach(point, centre)) {
    problems.push(`the position is ${describeFarPoint(point, centre)}`);
  }
  return type && problems.length === 0 ? { plate, type, ...point } : problems;
}

/** Plates that differ only in case are one vehicle's. */
export function plateKey(plate: string): string {
  return plate.toUpperCase();
}

function readPlate(text: string, problems: string[]): string {
  const plate = text.replace(/\p{Cf}/gu, '').normalize();
  if (plate === '') problems.push('plate is missing');
  else if (plate.length > MAX_PLATE_LENGTH) {
    problems.push(`plate is longer than ${MAX_PLATE_LENGTH} characters`);
  } else if (/^\d[.,]\d+E\+\d+$/i.test(plate)) {
    problems.push(`plate ${quote(text)} was rounded by a spreadsheet; format the column as text`);
  }
  return plate;
}

function readType(text: string, problems: string[]): VehicleType | undefined {
  const type = TYPES.get(text.toLowerCase().replace(/[ -]/g, ''));
  if (text === '') problems.push('type is missing');
  else if (!type) problems.push(`type ${quote(text)} is not scooter, moped, bike or bicycle`);
  return type;
}

function readDegrees(column: 'lat' | 'lng', text: string, problems: string[]): number {
  const decimal = text.replace(',', '.').replace('−', '-').replace(/ ?°$/, '');
  const limit = MAX_DEGREES[column];
  if (DECIMAL.test(decimal) && Math.abs(Number(decimal)) <= limit) return Number(decimal);
  problems.push(
    text === ''
      ? `${column} is missing`
      : `${column} ${quote(text)} is not a number of degrees from -${limit} to ${limit}`,
  );
  return NaN;
}

function quote(text: string): string {
  return JSON.stringify(text.slice(0, 30));
}
