/** Private files under flat keys that the server makes up itself. */
export interface Storage {
  /** Resolves once the file would survive a power cut. */
  write(key: string, bytes: Buffer): Promise<void>;
  /** Null when there is no such file. */
  read(key: string): Promise<Buffer | null>;
  /** Removing a file that is not there succeeds. */
  remove(key: string): Promise<void>;
}
