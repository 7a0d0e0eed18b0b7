import type { ServerSettings } from '../../types/serverSettings';

/** The server serves the web build itself, and a browser proves itself to the sandbox by cookie. */
export const serverSettings: ServerSettings = { apiUrl: window.location.origin };
