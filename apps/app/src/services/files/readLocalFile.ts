function toFile(blob: Blob, givenName: string, type: string): File {
  // Expo's fetch percent-encodes a file's name, and no server decodes that.
  const name = givenName.replace(/[^\w.()-]+/g, '_');
  // Expo's FormData assigns to a `name` that the file only inherits, and React Native's has no setter.
  return Object.defineProperty(new File([blob], name, { type }), 'name', { value: name });
}

/** React Native cannot make a Blob from bytes, but its XMLHttpRequest reads a file on the device into one. */
export function readLocalFile(uri: string, name: string, type: string): Promise<File> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () => resolve(toFile(request.response as Blob, name, type));
    request.onerror = reject;
    request.open('GET', uri);
    request.responseType = 'blob';
    request.send();
  });
}
