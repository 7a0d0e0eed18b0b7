import type { LatLng } from '@scooter/core/api';
import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { PIN_ANCHOR, PIN_SIZE, pinSvg } from '../pinArt';
import { isSamePin, type Pin } from '../pins';
import { selectionLook } from '../pinSteps';

interface Mounted {
  pin: Pin;
  marker: Marker;
}

function paint({ pin, marker }: Mounted): void {
  const button = marker.setLngLat([pin.lng, pin.lat]).getElement();
  button.innerHTML = pin.isSelected ? pinSvg(selectionLook(pin.look), pin.look) : pinSvg(pin.look);
  button.setAttribute('aria-label', pin.label);
  button.setAttribute('aria-pressed', String(pin.isSelected));
}

/** The pins and the rider's dot. A pin that has not changed is left untouched. */
export class Markers {
  private readonly mounted = new Map<string, Mounted>();
  private readonly rider = new Marker({
    element: document.createElement('div'),
    className: 'map-rider',
  });

  constructor(
    private readonly map: MapLibre,
    private readonly onPress: (pin: Pin) => void,
  ) {}

  setPins(pins: readonly Pin[]): void {
    const wanted = new Set(pins.map(({ id }) => id));
    for (const [id, { marker }] of this.mounted) {
      if (wanted.has(id)) continue;
      marker.remove();
      this.mounted.delete(id);
    }
    for (const pin of pins) {
      const mounted = this.mounted.get(pin.id);
      if (!mounted) this.mount(pin);
      else if (!isSamePin(mounted.pin, pin)) paint(Object.assign(mounted, { pin }));
    }
  }

  setPosition(position: LatLng | null | undefined, label: string): void {
    const dot = this.rider.getElement();
    if (!position) return void this.rider.remove();
    dot.setAttribute('role', 'img');
    dot.setAttribute('aria-label', label);
    this.rider.setLngLat([position.lng, position.lat]);
    if (!dot.isConnected) this.rider.addTo(this.map);
  }

  private mount(pin: Pin): void {
    const button = document.createElement('button');
    button.className = 'map-pin';
    // A hundred tab stops would bury the screen's controls. Keyboards use the list of vehicles.
    button.tabIndex = -1;
    const offset: [number, number] = [0, PIN_SIZE.height * (0.5 - PIN_ANCHOR.y)];
    const mounted = { pin, marker: new Marker({ element: button, offset }) };
    button.addEventListener('click', (event) => {
      event.stopPropagation();
      this.onPress(mounted.pin);
    });
    paint(mounted);
    mounted.marker.addTo(this.map);
    this.mounted.set(pin.id, mounted);
  }
}
