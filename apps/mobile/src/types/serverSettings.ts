export interface ServerSettings {
  /** With no trailing slash. */
  apiUrl: string;
}
