import type { rentals as english } from '../en/rentals';

export const rentals: typeof english = {};
