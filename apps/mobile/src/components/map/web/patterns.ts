export const PATTERN_PIXEL_RATIO = 2;

/** A square tile in one colour, with each pixel's opacity given by its place. */
function pattern(
  sizePx: number,
  hexColor: string,
  opacityAt: (x: number, y: number) => number,
): ImageData {
  const rgb = [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));
  const image = new ImageData(sizePx, sizePx);
  for (let pixel = 0; pixel < sizePx * sizePx; pixel++) {
    const opacity = opacityAt(pixel % sizePx, Math.floor(pixel / sizePx));
    image.data.set([...rgb, opacity * 255], pixel * 4);
  }
  return image;
}

export function gridPattern(hexColor: string): ImageData {
  return pattern(128, hexColor, (x, y) => {
    if (x < 2 || y < 2) return 0.7;
    return x % 32 === 0 || y % 32 === 0 ? 0.35 : 0;
  });
}

export function hatchPattern(hexColor: string, opacity: number): ImageData {
  return pattern(16, hexColor, (x, y) => ((x + y) % 16 < 3 ? opacity * 2.5 : opacity / 2));
}
