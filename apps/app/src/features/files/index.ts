export * from './FileField';
export * from './PrivateImage';
