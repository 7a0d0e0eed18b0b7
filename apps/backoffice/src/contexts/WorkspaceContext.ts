import type { CityWithSettings, StaffMember } from '@scooter/core/api';
import { createContext } from 'react';

export interface Workspace {
  me: StaffMember;
  isAdmin: boolean;
  cities: CityWithSettings[];
  /** The city being worked on. There is none until the first is opened. */
  city: CityWithSettings | undefined;
  chooseCity: (cityId: string) => void;
  mapStyleUrl: string | null;
}

export const WorkspaceContext = createContext<Workspace | null>(null);
