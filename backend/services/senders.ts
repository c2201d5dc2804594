export interface MailSender {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  /** `to` is in E.164, such as +15552010123. */
  send(sms: { to: string; text: string }): Promise<void>;
}

export interface Senders {
  mail: MailSender;
  /** Without one, phone numbers are refused. */
  sms?: SmsSender;
}
