import type { CSSProperties, ReactElement } from 'react';
import type { PlateFaceProps } from '../../types/ui';

/** A browser can clip to the shape with no measuring, so the first frame is already right. */
export function PlateFace({ fill, outline, cut }: PlateFaceProps): ReactElement {
  return (
    <>
      {outline && <div style={layer(outline, cut, 0)} />}
      <div style={outline ? layer(fill, cut - 0.5, 1) : layer(fill, cut, 0)} />
    </>
  );
}

function layer(background: string, cut: number, inset: number): CSSProperties {
  const far = `calc(100% - ${cut}px)`;
  return {
    position: 'absolute',
    pointerEvents: 'none',
    inset,
    background,
    clipPath: `polygon(${cut}px 0, 100% 0, 100% ${far}, ${far} 100%, 0 100%, 0 ${cut}px)`,
  };
}
