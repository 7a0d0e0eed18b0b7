import type { ServerSettings } from '../../types/serverSettings';

/** The server serves the web build itself. */
export const serverSettings: ServerSettings = { apiUrl: window.location.origin };
