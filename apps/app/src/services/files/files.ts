export type FileSource = 'camera' | 'gallery' | 'disk';

export interface Files {
  sources: readonly FileSource[];
  /** Null if the user chose nothing. `types` are media types. */
  pick(source: FileSource, types: readonly string[]): Promise<File | 'denied' | null>;
  /** Downloads on the web, and opens the share sheet on a phone. */
  save(file: File): Promise<void>;
  /** Prints a PDF. A browser leaves that to its own viewer. */
  print?(file: File): Promise<void>;
}

export function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = Object.assign(new FileReader(), { onload: () => resolve(reader.result as string), onerror: reject });
    reader.readAsDataURL(blob);
  });
}
