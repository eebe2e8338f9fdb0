import { parseAmount } from '../amounts';
import { parseContactPhone } from '../phone';
import { LETTER, cut, loose, words, type Part } from './parts';
import { isRealPhone } from './realPhone';

const PHONE_LABEL = loose('(?:số )?điện thoại|sđt|đt|liên hệ|lh|zalo|phone|tel|mobile');
const PHONE = words(String.raw`((?:${PHONE_LABEL})[.: ]*)?(\(?(?:\+ ?\d|0|84)(?:[ .()-]{0,2}\d){7,14})`);

const AMOUNT_LABEL = loose(
  'thu hộ|thu tiền|tiền thu hộ|tiền hàng|ship cod|cod|tổng tiền|tổng cộng|tổng|thu|collect',
);
const CURRENCY = `(?: ?(?:₫|${loose('vnđ|đồng|đ')}))`;
const THOUSAND = ` ?(?:k|${loose('nghìn|ngàn')})`;
const SUM = [
  String.raw`\d+(?:[.,]\d+)? ?(?:${loose('triệu')}|tr)(?:\d{1,3}(?:${THOUSAND})?| \d{1,3}${THOUSAND}| \d(?= *(?:$|[,;\n]))| ${loose('rưỡi')})?`,
  String.raw`\d+(?:[.,]\d{3})*${THOUSAND}`,
  String.raw`\d{1,3}(?:[.,]\d{3})+`,
  String.raw`\d+000`,
].join('|');
const AMOUNT = words(`((?:${AMOUNT_LABEL})[:= ]*)?((?:${SUM})${CURRENCY}?)`);
/** A sum after these is not one to collect: it is paid already, or is the fee. */
const NOT_TO_COLLECT = new RegExp(
  `(?:^|[^${LETTER}])(?:${loose('không|ko|khỏi|đã|ck|chuyển khoản|thanh toán|cọc|ứng|ship|phí|paid|fee')})[: ]*$`,
  'iu',
);
const LABEL_AT_END = new RegExp(`(?:${AMOUNT_LABEL})[:= ]*$`, 'iu');
const STREET_FOLLOWS = new RegExp(`^ [${LETTER}]`, 'iu');
const ASKS_TO_COLLECT = /thu|cod|collect/i;
const SAYS_PAID = words(`${loose('đã (?:ck|chuyển|thanh toán|trả)|ck rồi|không thu|ko thu')}|paid`);
const PAID_ALREADY = new RegExp(`^[ (]*(?:${loose('đã|rồi|ck|paid')})(?![${LETTER}])`, 'iu');

const TITLE = `${loose('anh|chị|em|cô|chú|bác|bạn|bé|dì|thầy|ông|bà')}|mrs?|ms|miss`;
const TITLED = new RegExp(`^(?:(?:${TITLE})[. ]|[ace]\\. ?|[ace] )`, 'iu');
const ENDS_IN_TITLE = new RegExp(`(?:^|[^${LETTER}])(?:${TITLE}) $`, 'iu');
const NAME = new RegExp(`^[${LETTER}.']+(?: [${LETTER}.']+){0,4}$`, 'iu');

const CHAT = /(?:^| )(?:ơi|oi|giúp|giup|giùm|dùm|dum|ship|giao|gửi|gọi|goi|nhé|hàng|ok|cảm ơn)(?: |$)/i;

export const looksLikeName = (text: string): boolean => NAME.test(text) && !CHAT.test(text);
export const hasTitle = (text: string): boolean => TITLED.test(text) && looksLikeName(text);

const nextWords = (text: string): string =>
  text
    .trim()
    .split(/[\s,]+/, 2)
    .join(' ');

/** Each number becomes a part in E.164. Its digits may run on into a house number: `0905550142 336 Hai Bà Trưng`. */
export function cutPhones(parts: Part[]): Part[] {
  return cut(parts, PHONE, ({ groups: [label = '', digits = ''] }) => {
    const readings = [...digits.matchAll(/\d+/g)].flatMap(({ index, 0: group }) => {
      const end = index + group.length;
      const phone = parseContactPhone(digits.slice(0, end));
      return phone ? [{ kind: 'phone' as const, text: phone, length: label.length + end }] : [];
    });
    return readings.find(({ text }) => isRealPhone(text)) ?? readings[0];
  });
}

/** The sum to collect: the first that is called so, or else the only one, unless it is paid. Other sums stay in the text. */
export function cutAmount(whole: Part[]): Part[] {
  const sums: { isLabelled: boolean }[] = [];
  const read = (wanted: number): Part[] => {
    let seen = 0;
    return cut(whole, AMOUNT, ({ text, before, after, groups: [label = '', sum = ''] }) => {
      const amount = parseAmount(sum);
      // In "chị Thu 350k", Thu is her name.
      const isName = /^thu $/i.test(label) && ENDS_IN_TITLE.test(before);
      // "12K Nguyễn Trãi" is a house.
      const isHouse =
        !label && /^\d{1,4} ?k$/i.test(sum) && STREET_FOLLOWS.test(after) && !hasTitle(nextWords(after));
      const isPostcode = !label && /^7\d{4,5}$/.test(sum);
      const isPaid = NOT_TO_COLLECT.test(before.replace(LABEL_AT_END, '')) || PAID_ALREADY.test(after);
      if (!amount || isName || isHouse || isPostcode || isPaid) return undefined;
      sums[seen] = { isLabelled: ASKS_TO_COLLECT.test(label) };
      return seen++ === wanted ? { kind: 'amount', text: String(amount) } : { kind: 'remark', text };
    });
  };
  read(-1);
  const labelled = sums.findIndex(({ isLabelled }) => isLabelled);
  const isPaid = whole.some(({ text }) => text.search(SAYS_PAID) >= 0);
  return read(labelled < 0 && sums.length === 1 && !isPaid ? 0 : labelled);
}
