import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useMap } from '../../hooks/useContexts';
import { usePalette } from '../../hooks/usePalette';
import type { Shape, ZoneRole } from '../../types/zones';
import { KeyButton } from '../forms/buttons';
import { MapOverlay } from './MapView';
import { startZoneDrawing, type Tool, type ZoneDrawing } from './zoneDrawing';

interface Props {
  role: ZoneRole;
  /** What the drawing starts from. */
  shapes: Shape[];
  onChange: (shapes: Shape[]) => void;
}

/** Lets the shapes of one role be drawn, reshaped and removed, with its own tool bar. */
export function DrawLayer({ role, shapes, onChange }: Props): ReactNode {
  const map = useMap();
  const palette = usePalette();
  const drawing = useRef<ZoneDrawing>(null);
  const [tool, setTool] = useState<Tool>(shapes.length > 0 ? 'select' : 'polygon');
  const [hasSelection, setHasSelection] = useState(false);

  const handleChange = useEffectEvent((changed: Shape[]) => {
    onChange(changed);
    setTool('select');
  });
  const start = useEffectEvent(() =>
    startZoneDrawing({
      map,
      palette,
      role,
      shapes,
      onChange: (changed) => handleChange(changed),
      onSelect: setHasSelection,
    }),
  );

  useEffect(() => {
    drawing.current = start();
    return drawing.current.stop;
  }, []);

  useEffect(() => drawing.current?.setTool(tool), [tool]);

  return (
    <MapOverlay label="Drawing tools">
      {tool === 'select' ? (
        <KeyButton label="Draw an area" hotkey="D" onClick={() => setTool('polygon')} />
      ) : (
        <KeyButton label="Stop drawing" hotkey="D" onClick={() => setTool('select')} />
      )}
      <KeyButton
        label="Remove area"
        hotkey="X"
        disabled={!hasSelection}
        onClick={() => drawing.current?.removeSelected()}
      />
    </MapOverlay>
  );
}
