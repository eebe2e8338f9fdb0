import { splitHouseNumber } from './houseNumber';
import { LETTER, cut, loose, words, type Part } from './parts';

const UNIT = String.raw`[a-z]{0,2}-?\d{1,4}[a-z]?(?:[.-]\d{1,4}[a-z]?){0,2}`;
const INDOORS = words(
  [
    `(?:${loose('lầu|tầng')}|floor|level) ?(?:\\d{1,2}[a-z]?|${loose('trệt|lửng|hầm')}|g)`,
    `(?:${loose('phòng|căn hộ|căn')}|room|apt|unit|suite)[.: ]*(?:${loose('số')} )?${UNIT}`,
    String.raw`p\.? ?(?:\d{3,4}[a-z]?|\d{1,2}\.\d{2})`,
    `(?:block|${loose('tháp|tòa')}|toà) (?:[a-z]|${UNIT})`,
    String.raw`(?:\d{1,2}(?:st|nd|rd|th)|ground) floor`,
  ].join('|'),
);

/** Those in the first row are other words without their accents, so only the second may be typed plain. */
const OPENERS = [
  'gần|cạnh|cổng(?! [a-z]?\\d)|nhớ|gọi|gửi|để|tới nơi|đến nơi|cửa màu',
  loose(
    'gọi (?:trước|điện|cho|khi)|giao (?:giờ|trong|sau|trước|buổi|sáng|chiều|tối|gấp|nhanh|tận|cho|lúc)|gửi (?:bảo vệ|lễ tân)|' +
      'đối diện|kế bên|bên cạnh|bên hông|sau lưng|cuối hẻm|đầu hẻm|nhà màu|cổng màu|bấm chuông|giờ hành chính|' +
      'hàng dễ vỡ|dễ vỡ|cho (?:xem|kiểm)|không (?:thu|gọi|cho)|ko thu|đã (?:ck|chuyển|thanh toán|trả|cọc)|phí ship|ship(?= \\d)',
  ),
  'please|call|near|opposite|next to|behind|leave (?:at|with)',
].join('|');
const REMARK = words(`(?:${OPENERS})(?![${LETTER}]).*`);
const LABELLED = words(`(?:${loose('ghi chú|lưu ý')}|note) ?: ?([^\\n]+)`);
const BRACKETED = /()([([]([^()[\]]*)(?:[)\]]|$))/g;

/** What the writer set apart: in brackets, or after "Ghi chú:". */
export function cutAsides(whole: Part[]): Part[] {
  const aside = ({ groups: [text = ''] }: { groups: (string | undefined)[] }): Part => ({
    kind: 'aside',
    text,
  });
  return cut(cut(whole, LABELLED, aside), BRACKETED, aside);
}

/** Where a remark runs on into the only address of a text: "giao gấp 12 Lê Lợi Q1". */
function addressStart(remark: string): number | undefined {
  const start = /\s\d\S* (?:\p{Lu}\S* \p{Lu}|\D+ [qp]\D{0,6}\d)/u.exec(remark)?.index;
  return start !== undefined && splitHouseNumber(remark.slice(start + 1)) ? start : undefined;
}

/** A floor or a room, and what runs from a word such as "gọi" or "đối diện" to the end of its part. */
export function cutRemarks(whole: Part[]): Part[] {
  const hasAddress = whole.some(({ kind, text }) => kind === 'unread' && splitHouseNumber(text));
  const parts = cut(whole, REMARK, ({ text }) => {
    const length = hasAddress ? undefined : addressStart(text);
    return { kind: 'remark', text: text.slice(0, length), length };
  });
  return cut(parts, INDOORS, ({ text }) => ({ kind: 'remark', text }));
}
