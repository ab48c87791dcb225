/** Takes a file that is dropped on the screen, which only a browser offers. Null takes none for now. */
export function useDroppedFile(_take: ((file: File) => void) | null): void {}
