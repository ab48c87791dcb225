export * from './PushListener';
