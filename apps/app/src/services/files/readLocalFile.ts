/** React Native cannot make a Blob from bytes, but its XMLHttpRequest reads a file on the device into one. */
export function readLocalFile(uri: string, name: string, type: string): Promise<File> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () => resolve(new File([request.response as Blob], name, { type }));
    request.onerror = reject;
    request.open('GET', uri);
    request.responseType = 'blob';
    request.send();
  });
}
