import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBicycle } from '@fortawesome/free-solid-svg-icons/faBicycle';
import { faMotorcycle } from '@fortawesome/free-solid-svg-icons/faMotorcycle';
import type { VehicleType } from '@scooter/core';

export const VEHICLE_ICONS: Record<VehicleType, IconDefinition> = {
  scooter: faMotorcycle,
  bike: faBicycle,
};

/** Font Awesome has no crash helmet. This one borrows the name of its hard hat. */
export const HELMET_ICON: IconDefinition = {
  prefix: 'fas',
  iconName: 'helmet-safety',
  icon: [
    512,
    512,
    [],
    '',
    'M256 32C114 32 8 138 8 276c0 50 16 98 44 136l300 68h96c32 0 56-24 56-56v-72H300c-44 0-76-34-76-76s32-76 76-76h192C460 100 368 32 256 32z',
  ],
};
