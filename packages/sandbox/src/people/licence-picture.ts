import { palettes } from '@scooter/core';
import sharp from 'sharp';

const { ground, line, muted } = palettes.light;

const CARD = `<svg xmlns="http://www.w3.org/2000/svg" width="160" height="100">
  <rect width="160" height="100" fill="${ground}"/>
  <rect x="12" y="24" width="44" height="56" fill="${line}"/>
  <path d="M68 34h78M68 52h60M68 70h70" stroke="${muted}" stroke-width="6"/>
</svg>`;

let drawn: Promise<Buffer> | undefined;

/** Small, because the server re-encodes it for every rider. */
export function licencePicture(): Promise<Buffer> {
  return (drawn ??= sharp(Buffer.from(CARD)).jpeg().toBuffer());
}
