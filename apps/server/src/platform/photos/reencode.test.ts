import sharp from 'sharp';
import { expect, it } from 'vitest';
import { reencode } from './reencode';

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#888' } });

it('turns a photo upright, shrinks it and drops its metadata', async () => {
  const original = await blank(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Ana Example' } })
    .jpeg()
    .toBuffer();
  const stored = await reencode('photo', original);
  const { format, width, height, exif } = await sharp(stored).metadata();

  expect(original.includes('Ana Example')).toBe(true);
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1536, height: 2048 });
});

it.each(['png', 'webp'] as const)('takes a %s', async (format) => {
  const stored = await reencode('photo', await blank(8, 8).toFormat(format).toBuffer());
  expect((await sharp(stored).metadata()).format).toBe('jpeg');
});

it.each([
  ['nothing', Buffer.alloc(0)],
  ['a drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a false JPEG', Buffer.from('\xff\xd8\xff and then text', 'latin1')],
  ['half a JPEG', (await blank(800, 800).jpeg().toBuffer()).subarray(0, 1000)],
])('refuses %s', async (_name, bytes) => {
  await expect(reencode('photo', bytes)).rejects.toMatchObject({
    status: 400,
    code: 'not_a_photo',
  });
});

it('refuses a small file that would unpack into too many pixels', async () => {
  const bytes = await blank(8000, 7000).png().toBuffer();
  await expect(reencode('photo', bytes)).rejects.toMatchObject({
    status: 413,
    code: 'too_many_pixels',
  });
});
