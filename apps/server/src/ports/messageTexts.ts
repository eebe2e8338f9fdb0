import type { Lang } from '@errand/core';

type Wording = Record<Lang, [subject: string, text: string]>;

/** Every SMS and mail. A `{name}` is filled with a code, an amount, a time or a link: never with text that a user wrote. */
export const MESSAGE_TEXTS = {
  // The Vietnamese fits the 70 characters of one Unicode SMS.
  code: {
    en: ['Your Errand sign-in code', '{code} is your Errand code. It works for 5 minutes. Do not share it.'],
    vi: ['Mã đăng nhập Errand của bạn', '{code} là mã Errand của bạn, có hiệu lực 5 phút. Đừng chia sẻ mã.'],
  },
  price: {
    en: [
      'Order {order} needs your answer',
      'Errand: the goods of order {order} cost {amount}. Please approve or decline: {link}',
    ],
    vi: [
      'Đơn {order} cần bạn trả lời',
      'Errand: tiền hàng của đơn {order} là {amount}. Hãy đồng ý hoặc từ chối: {link}',
    ],
  },
  held: {
    en: [
      'Order {order} could not be handed over',
      'Errand: order {order} could not be handed over. Choose what to do now, or it comes back: {link}',
    ],
    vi: [
      'Chưa giao được đơn {order}',
      'Errand: chưa giao được đơn {order}. Hãy chọn cách xử lý ngay, nếu không hàng sẽ được mang về: {link}',
    ],
  },
  due: {
    en: [
      'Order {order} has an amount due',
      'Errand: {amount} is due on order {order}. Please pay it here: {link}',
    ],
    vi: [
      'Đơn {order} còn tiền cần thanh toán',
      'Errand: đơn {order} còn {amount} cần thanh toán. Thanh toán tại: {link}',
    ],
  },
  ended: {
    en: [
      'Order {order} has ended',
      'Errand: order {order} has ended without being delivered. See why, and any refund: {link}',
    ],
    vi: [
      'Đơn {order} đã kết thúc',
      'Errand: đơn {order} đã kết thúc mà chưa giao được. Xem lý do và tiền hoàn (nếu có): {link}',
    ],
  },
  gift_arrived: {
    en: ['Your gift has arrived', 'Errand: your gift, order {order}, has been delivered. {link}'],
    vi: ['Quà của bạn đã đến nơi', 'Errand: quà của bạn (đơn {order}) đã được giao. {link}'],
  },
  // Also sent when the time changes.
  shop_new: {
    en: ['Order {order} to prepare', 'Errand: order {order} should be ready at {time}. See it: {link}'],
    vi: ['Đơn {order} cần chuẩn bị', 'Errand: đơn {order} cần sẵn hàng lúc {time}. Xem đơn: {link}'],
  },
  shop_cancelled: {
    en: ['Order {order} is cancelled', 'Errand: order {order} is cancelled. Your orders: {link}'],
    vi: ['Đơn {order} đã huỷ', 'Errand: đơn {order} đã huỷ. Các đơn của cửa hàng: {link}'],
  },
  receiver_link: {
    en: ['A gift is on its way', 'Errand: a gift is on its way to you. Follow it: {link}'],
    vi: ['Có quà đang đến', 'Errand: có một món quà đang được giao đến bạn. Theo dõi: {link}'],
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
