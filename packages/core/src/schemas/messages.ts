import * as z from 'zod';
import { LIMITS } from '../limits';
import { countCharacters } from '../text';
import { fault } from '../wording/inputFaults';
import { idField, privatePhoto, textField, timeField } from './fields';

/** Each reader sees a quick reply in their own language. */
export const QUICK_REPLIES = {
  courier: {
    on_my_way: { en: 'I am on my way.', vi: 'Tôi đang đến.' },
    arrived: { en: 'I have arrived.', vi: 'Tôi đã đến nơi.' },
    running_late: { en: 'I am a few minutes late.', vi: 'Tôi sẽ đến trễ vài phút.' },
    sold_out: {
      en: 'It is sold out. Would you like something else?',
      vi: 'Món này hết rồi. Bạn đổi món khác nhé?',
    },
    cant_find: { en: 'I cannot find the address.', vi: 'Tôi không tìm thấy địa chỉ.' },
    understood: { en: 'Understood.', vi: 'Tôi hiểu rồi.' },
  },
  customer: {
    yes: { en: 'Yes, that is fine.', vi: 'Được bạn nhé.' },
    no: { en: 'No, thank you.', vi: 'Thôi, cảm ơn bạn.' },
    coming: { en: 'I am coming to the door.', vi: 'Tôi ra ngay.' },
    call_me: { en: 'Please call me.', vi: 'Bạn gọi cho tôi nhé.' },
    thanks: { en: 'Thank you!', vi: 'Cảm ơn bạn!' },
  },
} as const;

export const QUICK_REPLY_WORDS = { ...QUICK_REPLIES.courier, ...QUICK_REPLIES.customer };
export type QuickReply = keyof typeof QUICK_REPLY_WORDS;

const quickReplySchema = z.enum(Object.keys(QUICK_REPLY_WORDS) as [QuickReply]);

export const messageTextField = textField(LIMITS.noteBytes).refine(
  (text) => countCharacters(text) <= LIMITS.messageCharacters,
  { ...fault('too_long'), params: { max: LIMITS.messageCharacters } },
);

export const messageRequestSchema = z
  .object({
    text: messageTextField.optional(),
    photoId: idField.optional(),
    quickReply: quickReplySchema.optional(),
  })
  .refine(({ text, photoId, quickReply }) => text || photoId || quickReply, {
    ...fault('required'),
    path: ['text'],
  });
export type MessageRequest = z.output<typeof messageRequestSchema>;

export const messageSchema = z.object({
  id: idField,
  byUserId: idField,
  text: z.string().describe("A quick reply's is in the language of the request."),
  quickReply: quickReplySchema.optional(),
  ...privatePhoto,
  at: timeField,
});
export type Message = z.output<typeof messageSchema>;

export const messagesSchema = z.object({ items: z.array(messageSchema).describe('Oldest first.') });
