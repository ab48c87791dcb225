/** Private bytes under a key that the server makes. No key holds anything that a user typed. */
export interface Storage {
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Succeeds if the key is already gone. */
  remove(key: string): Promise<void>;
}
