import type { Config } from '@errand/core';

/** How a person is reached: `phone` by SMS, `email` by mail. */
export type Channel = Config['signInMethods'][number];

export interface Message {
  /** A phone number in E.164, or an e-mail address. */
  to: string;
  text: string;
  /** Only mail shows it. */
  subject: string;
  /** The same each time that one message is tried again, so that its receiver can drop a repeat. */
  id?: string;
}

/** Resolves once the service has taken the message. It waits on the network, so never call it inside a transaction. */
export type Sender = (message: Message) => Promise<void>;

/** The operator's own SMS and mail. An installation may lack either. */
export type Senders = Partial<Record<Channel, Sender>>;
