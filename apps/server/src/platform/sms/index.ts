export type * from './sms';
export * from './twilio';
