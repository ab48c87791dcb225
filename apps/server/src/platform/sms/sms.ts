export interface Sms {
  /** In international form: `+6281234567890`. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}
