import { MAX_PHOTO_SIDE_PX } from '@scooter/core';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { refuse } from '../refusal';

const MAX_MEGAPIXELS = 50;
// JPEG, PNG and WebP. sharp also reads SVG, TIFF and more, whose parsers no upload should reach.
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// Leaves half of Node's thread pool to files, DNS and compression.
const takeTurns = pLimit(2);

/** An upright JPEG of a modest size, with none of the original's metadata, such as its position. */
export async function reencode(field: string, bytes: Buffer): Promise<Buffer> {
  const notAPhoto = (): never => {
    throw refuse.not_a_photo().about(field);
  };
  if (!SIGNATURE.test(bytes.toString('latin1', 0, 12))) notAPhoto();
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(notAPhoto);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw refuse.too_many_pixels({ megapixels: MAX_MEGAPIXELS }).about(field);
  return takeTurns(() =>
    image
      .rotate()
      .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(notAPhoto),
  );
}
