import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { FileProblem } from './file-problem';

/** UTF-8, or the encoding that a byte-order mark names. */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.trim() === '') throw new FileProblem('empty_file', 'The file is empty.');
  return text;
}

/** A KMZ, a shapefile and an Excel workbook are all ZIP archives. */
export const isZip = (text: string): boolean => text.startsWith('PK\u0003\u0004');

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new FileProblem(
      'invalid_json',
      `The file is not valid JSON: ${cause.replace(/\s+/g, ' ')}.`,
    );
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
