// Once the page has loaded, so that storing the release does not slow the first screen.
globalThis.addEventListener('load', () => void navigator.serviceWorker?.register('/sw.js'));
