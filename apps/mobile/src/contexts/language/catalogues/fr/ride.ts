import type { ride as english } from '../en/ride';

export const ride: typeof english = {};
