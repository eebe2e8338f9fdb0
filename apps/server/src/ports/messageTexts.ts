import type { Lang } from '@errand/core';

type Wording = Record<Lang, [subject: string, text: string]>;

/** Every SMS and mail. A `{name}` is filled with a code, an amount or a link: never with text that a user wrote. */
export const MESSAGE_TEXTS = {
  // The Vietnamese fits the 70 characters of one Unicode SMS.
  code: {
    en: ['Your Errand sign-in code', '{code} is your Errand code. It works for 5 minutes. Do not share it.'],
    vi: ['Mã đăng nhập Errand của bạn', '{code} là mã Errand của bạn, có hiệu lực 5 phút. Đừng chia sẻ mã.'],
  },
} as const satisfies Record<string, Wording>;

export type MessageKind = keyof typeof MESSAGE_TEXTS;

type Blanks<Text> = Text extends `${string}{${infer Name}}${infer Rest}` ? Name | Blanks<Rest> : never;

/** A kind of message, with a value for each of its blanks. */
export type MessageContent = {
  [Kind in MessageKind]: { kind: Kind } & Record<Blanks<(typeof MESSAGE_TEXTS)[Kind]['en'][1]>, string>;
}[MessageKind];

/** The operator's own wording, for an SMS provider that sends only texts that it has approved. */
export type SmsTexts = Partial<Record<MessageKind, Partial<Record<Lang, string>>>>;

export const BLANK = /\{(\w+)\}/g;
