import type { Instant } from '@cloud-hr/rules/time';

export interface ListedFile {
  name: string;
  writtenAt: Instant;
}

/** Private bytes under a key that the server makes. No key holds anything that a user typed. */
export interface Storage {
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Succeeds if the key is already gone. */
  remove(key: string): Promise<void>;
  /** Empty for a folder that was never written to. */
  list(folder: string): Promise<ListedFile[]>;
}
