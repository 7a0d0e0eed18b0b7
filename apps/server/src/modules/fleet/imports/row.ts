import {
  BOX_PROFILES,
  isImei,
  isVin,
  MAX_MODEL_LENGTH,
  MAX_PLATE_LENGTH,
  plateKey,
  tidyText,
  type BoxProfile,
  type VehicleType,
} from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { describeFarPoint, isWithinReach } from '../../../platform/files';
import type { VehicleRow } from '../types';
import type { Header } from './header';
import { COLUMNS, typeNamed, type Column } from './words';

export type FleetRow = Pick<VehicleRow, Column>;
type Cells = Record<Column, string>;

const FORMAT_AS_TEXT = 'format the column as text and enter it again';
const MAX_DEGREES = { lat: 90, lng: 180 };
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
const WORKBOOK_DATE = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
/** How people and exports keep a spreadsheet from making a number of text. */
const MARKED_AS_TEXT = /^'(\d+)$|^="(.*)"$/;

/** A row's vehicle, or everything that is wrong with the row. */
export function readRow(row: string[], header: Header, centre: LatLng): FleetRow | string[] {
  if (row.slice(header.headings.length).some((cell) => cell.trim() !== '')) {
    return ['it has more cells than the header; put quotes around decimal commas'];
  }
  const cells = {} as Cells;
  for (const column of COLUMNS) {
    const text = row[header.positions[column] ?? -1];
    cells[column] = text ? tidyText(text).replace(MARKED_AS_TEXT, '$1$2') : '';
    if (/[\p{Cc}\p{Cs}\uFFFD]/u.test(cells[column]))
      return [`${column} has an unreadable character; save the file as "CSV UTF-8"`];
    if (WORKBOOK_DATE.test(cells[column]))
      return [`${column} was made a date by a spreadsheet; ${FORMAT_AS_TEXT}`];
  }
  const problems: string[] = [];
  const plate = readPlate(cells.plate, problems);
  const type = readType(cells.type, problems);
  const details = {
    ...readPlace(cells, centre, problems),
    model: readModel(cells.model, problems),
    vin: readVin(cells.vin, problems),
    imei: readImei(cells.imei, problems),
    profile: readProfile(cells, problems),
  };
  return type && problems.length === 0 ? { plate, type, ...details } : problems;
}

const wasRounded = (name: string, text: string): string =>
  `${name} ${quote(text)} was rounded by a spreadsheet; ${FORMAT_AS_TEXT}`;

function readPlate(text: string, problems: string[]): string {
  if (plateKey(text) === '') problems.push('plate is missing');
  else if (text.length > MAX_PLATE_LENGTH) {
    problems.push(`plate is longer than ${MAX_PLATE_LENGTH} characters`);
  } else if (ROUNDED.test(text)) problems.push(wasRounded('plate', text));
  return text;
}

function readType(text: string, problems: string[]): VehicleType | undefined {
  const type = typeNamed(text);
  if (text === '') problems.push('type is missing');
  else if (!type) problems.push(`type ${quote(text)} is not scooter, moped, bike or bicycle`);
  return type;
}

/** A box says for itself where it is. */
function readPlace(cells: Cells, centre: LatLng, problems: string[]): LatLng | undefined {
  if (plateKey(cells.imei) !== '' && cells.lat === '' && cells.lng === '') return undefined;
  const point = {
    lat: readDegrees('lat', cells.lat, problems),
    lng: readDegrees('lng', cells.lng, problems),
  };
  if (!Number.isNaN(point.lat + point.lng) && !isWithinReach(point, centre)) {
    problems.push(`the position is ${describeFarPoint(point, centre)}`);
  }
  return point;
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

function readModel(text: string, problems: string[]): string | undefined {
  if (text.length > MAX_MODEL_LENGTH)
    problems.push(`model is longer than ${MAX_MODEL_LENGTH} characters`);
  return text || undefined;
}

function readVin(text: string, problems: string[]): string | undefined {
  const vin = plateKey(text);
  if (ROUNDED.test(text)) problems.push(wasRounded('VIN', text));
  else if (vin !== '' && !isVin(vin))
    problems.push(`VIN ${quote(text)} is not 4 to 30 letters and digits, with at least one digit`);
  return vin || undefined;
}

/** A spreadsheet's number holds 15 digits, so an IMEI is whole unless it was written out with fewer. */
function readImei(text: string, problems: string[]): string | undefined {
  const digits = text.replace(/^(\d[.,]\d{14})E\+14$|^(.{15,})[.,]0{1,2}$/i, '$1$2');
  const imei = plateKey(digits).replaceAll(',', '');
  if (ROUNDED.test(digits)) problems.push(wasRounded('IMEI', text));
  else if (imei !== '' && !isImei(imei)) problems.push(`IMEI ${quote(text)} is not 15 digits`);
  return imei || undefined;
}

function readProfile({ profile: text, imei }: Cells, problems: string[]): BoxProfile | undefined {
  const hasImei = plateKey(imei) !== '';
  const profile = BOX_PROFILES.find((name) => name === text.toLowerCase());
  const choices = BOX_PROFILES.join(', ');
  if (plateKey(text) === '') {
    if (hasImei) problems.push(`an IMEI needs a profile (${choices})`);
  } else if (!profile) problems.push(`profile ${quote(text)} is not one of ${choices}`);
  else if (!hasImei) problems.push('a profile needs an IMEI');
  return profile;
}

function quote(text: string): string {
  return JSON.stringify(text.slice(0, 30));
}
