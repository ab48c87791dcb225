export * from './FileField';
export * from './PrivateImage';
export * from './useFileOpener';
