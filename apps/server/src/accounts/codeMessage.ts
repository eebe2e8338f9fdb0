import { TIMINGS } from '@errand/core';
import type { Lang } from '@errand/core';
import type { Message } from '../ports/senders';

const MINUTES = TIMINGS.codeMs / 60_000;
const SUBJECTS: Record<Lang, string> = { en: 'Your Errand sign-in code', vi: 'Mã đăng nhập Errand của bạn' };

// The Vietnamese fits the 70 characters of one Unicode SMS.
export function codeMessage(to: string, code: string, lang: Lang): Message {
  const text =
    lang === 'en'
      ? `${code} is your Errand code. It works for ${MINUTES} minutes. Do not share it.`
      : `${code} là mã Errand của bạn, có hiệu lực ${MINUTES} phút. Đừng chia sẻ mã.`;
  return { to, text, subject: SUBJECTS[lang] };
}
