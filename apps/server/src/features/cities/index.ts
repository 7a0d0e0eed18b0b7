export type { Cities, CityForm, NewCity } from './types';
