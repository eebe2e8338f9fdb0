import { formatCount, formatMoney } from '../amounts';
import { LIMITS } from '../limits';
import type { Lang } from '../text';

/** What can be wrong with a field, in English and Vietnamese. `{min}` and `{max}` are the rule's bounds. */
const INPUT_FAULTS = {
  required: ['Fill this in.', 'Hãy điền mục này.'],
  invalid: ['This value is not valid.', 'Giá trị này chưa hợp lệ.'],
  too_long: ['Use at most {max} characters.', 'Chỉ được dùng tối đa {max} ký tự.'],
  too_high: ['The most allowed is {max}.', 'Tối đa là {max}.'],
  too_low: ['The least allowed is {min}.', 'Tối thiểu là {min}.'],
  bad_characters: ['This holds a character that cannot be saved.', 'Có ký tự không thể lưu.'],
  phone: [
    'Enter a Vietnamese phone number of 9 to 11 digits.',
    'Hãy nhập số điện thoại Việt Nam gồm 9 đến 11 chữ số.',
  ],
  email: ['Enter an e-mail address such as name@example.com.', 'Hãy nhập e-mail dạng ten@example.com.'],
  phone_or_email: ['Give either a phone number or an e-mail address.', 'Hãy nhập số điện thoại hoặc e-mail.'],
  code: ['Enter the six digits of the code.', 'Hãy nhập đủ sáu chữ số của mã.'],
  amount: ['Enter whole dong, such as 200,000.', 'Hãy nhập số tiền chẵn đồng, ví dụ 200.000.'],
  amount_range: ['Enter an amount from {min} to {max}.', 'Hãy nhập số tiền từ {min} đến {max}.'],
  cash_estimate: [
    `With cash, the estimate can be at most ${formatMoney(LIMITS.cashEstimate, 'en')}. For more, pay by wallet, card or transfer.`,
    `Khi trả tiền mặt, giá dự tính tối đa là ${formatMoney(LIMITS.cashEstimate, 'vi')}. Cao hơn thì hãy trả bằng ví, thẻ hoặc chuyển khoản.`,
  ],
  weight: [
    `Enter a weight over 0 and up to ${LIMITS.weightKg} kg.`,
    `Hãy nhập khối lượng trên 0 và tối đa ${LIMITS.weightKg} kg.`,
  ],
  count: ['Enter a whole number, such as 20.', 'Hãy nhập số nguyên, ví dụ 20.'],
  quantity: [`Quantity is 1 to ${LIMITS.quantity}.`, `Số lượng từ 1 đến ${LIMITS.quantity}.`],
  note_too_long: [
    `A note has at most ${LIMITS.noteCharacters} characters.`,
    `Lời nhắn tối đa ${LIMITS.noteCharacters} ký tự.`,
  ],
  coordinates: ['Give a place as latitude,longitude.', 'Hãy nhập vị trí dạng vĩ độ,kinh độ.'],
  stops: ['These are not the stops that this service needs.', 'Các điểm dừng không đúng với dịch vụ này.'],
  too_many_dropoffs: [
    `An order has at most ${LIMITS.dropoffs} drop-offs.`,
    `Mỗi đơn có tối đa ${LIMITS.dropoffs} điểm giao.`,
  ],
  collect_sum: [
    "This is not the sum of the drop-offs' amounts.",
    'Số này không bằng tổng tiền thu ở các điểm giao.',
  ],
  collect_total: [
    `One order collects at most ${formatMoney(LIMITS.collect.max, 'en')}.`,
    `Mỗi đơn chỉ thu hộ tối đa ${formatMoney(LIMITS.collect.max, 'vi')}.`,
  ],
  ask_address: [
    'The receiver can choose only for a prepaid gift from shops, with no time set.',
    'Người nhận chỉ tự chọn được với quà từ cửa hàng, trả trước và chưa hẹn giờ.',
  ],
  window: ['A window opens on the hour or the half hour.', 'Khung giờ bắt đầu vào giờ tròn hoặc giờ rưỡi.'],
  time_of_day: ['Enter a time such as 08:30.', 'Hãy nhập giờ dạng 08:30.'],
  opening_hours: [
    'Enter hours such as 08:00-12:00, 14:00-20:00.',
    'Hãy nhập giờ dạng 08:00-12:00, 14:00-20:00.',
  ],
  dates: ['Enter dates with the day first, such as 6/2/2027.', 'Hãy nhập ngày dạng 6/2/2027.'],
  percent: ['Enter a percentage from 0 to 100.', 'Hãy nhập tỉ lệ từ 0 đến 100.'],
  radius: [
    `Enter ${LIMITS.areaRadiusM.min} m to ${LIMITS.areaRadiusM.max / 1000} km, in kilometres.`,
    `Hãy nhập từ ${LIMITS.areaRadiusM.min} m đến ${LIMITS.areaRadiusM.max / 1000} km, tính bằng km.`,
  ],
  contact_phone: [
    'Enter a Vietnamese phone number, or a foreign one with its +.',
    'Hãy nhập số Việt Nam, hoặc số nước ngoài kèm dấu +.',
  ],
  web_address: ['Enter an address that starts with https://.', 'Hãy nhập địa chỉ bắt đầu bằng https://.'],
  bank_bin: ["Enter the bank's six-digit code.", 'Hãy nhập mã ngân hàng gồm sáu chữ số.'],
  bank_account: [
    'Enter an account number of up to 19 digits or letters.',
    'Hãy nhập số tài khoản tối đa 19 chữ số hoặc chữ cái.',
  ],
  no_place: ['Choose a place.', 'Hãy chọn địa điểm.'],
  receiver_name: ["Enter the receiver's name.", 'Hãy nhập tên người nhận.'],
  receiver_phone: ["Enter the receiver's phone number.", 'Hãy nhập số điện thoại người nhận.'],
  payer_name: ["Enter the payer's name.", 'Hãy nhập tên người trả tiền.'],
  payer_phone: ["Enter the payer's phone number.", 'Hãy nhập số điện thoại người trả tiền.'],
  no_amount: ['Enter the amount to collect.', 'Hãy nhập số tiền cần thu.'],
  pin_unchecked: ['Check the pin on the map.', 'Hãy kiểm tra ghim trên bản đồ.'],
  no_products: ['Choose at least one product.', 'Hãy chọn ít nhất một sản phẩm.'],
  no_list: ['List at least one thing to buy.', 'Hãy ghi ít nhất một món cần mua.'],
  repeated_product: ['List each product once.', 'Mỗi sản phẩm chỉ ghi một lần.'],
  other_service: ['This does not belong to this service.', 'Mục này không thuộc dịch vụ đã chọn.'],
  photo_needed: ['Add a photo for this step.', 'Hãy thêm ảnh cho bước này.'],
  photo_unknown: ['That photo was not found. Add it again.', 'Không tìm thấy ảnh này. Hãy thêm lại.'],
  card_number: ['Check the card number.', 'Hãy kiểm tra lại số thẻ.'],
  card_expiry: ['Enter the expiry as month and year.', 'Hãy nhập tháng và năm hết hạn.'],
  card_expired: ['This card has expired.', 'Thẻ này đã hết hạn.'],
  card_code: ['Enter the 3 or 4 digits on the card.', 'Hãy nhập 3 hoặc 4 chữ số bảo mật trên thẻ.'],
  card_unknown: ['That saved card was not found.', 'Không tìm thấy thẻ đã lưu này.'],
  json: ['The request is not valid JSON.', 'Yêu cầu không phải JSON hợp lệ.'],
  geojson: ['This is not GeoJSON with a polygon.', 'Đây không phải GeoJSON có đa giác.'],
  geojson_syntax: [
    'This is not valid JSON: it is cut short, or has stray text or commas. Save or copy it again.',
    'Nội dung không phải JSON hợp lệ: bị thiếu, hoặc thừa chữ hay dấu phẩy. Hãy lưu hoặc sao chép lại.',
  ],
  geojson_numbers: [
    'Each corner needs two numbers, without quotes: longitude, then latitude.',
    'Mỗi đỉnh cần hai con số, không có dấu nháy: kinh độ rồi vĩ độ.',
  ],
  geojson_swapped: [
    'Latitude and longitude are swapped: GeoJSON puts longitude first.',
    'Vĩ độ và kinh độ bị đảo: GeoJSON ghi kinh độ trước.',
  ],
  geojson_projected: [
    'These coordinates are not GPS degrees. Save the file in WGS 84 (EPSG:4326).',
    'Đây không phải toạ độ GPS. Hãy lưu tệp theo WGS 84 (EPSG:4326).',
  ],
  geojson_several: [
    'The file holds several polygons. Add one area for each.',
    'Tệp có nhiều đa giác. Hãy thêm mỗi đa giác thành một khu vực.',
  ],
  geojson_corners: [
    `An area has at most ${formatCount(LIMITS.areaCorners, 'en')} corners. Simplify its outline.`,
    `Khu vực có tối đa ${formatCount(LIMITS.areaCorners, 'vi')} đỉnh. Hãy giản lược đường viền.`,
  ],
  outline_crosses: [
    'This outline crosses or touches itself. Put its corners in order round the area.',
    'Đường viền này tự cắt hoặc tự chạm. Hãy xếp các đỉnh theo thứ tự quanh khu vực.',
  ],
  outline_or_circle: [
    'Give either an outline, or a centre and a radius.',
    'Hãy nhập đường viền, hoặc tâm và bán kính.',
  ],
  geojson_holes: [
    'An area cannot have holes. Split it into several areas.',
    'Khu vực không được có lỗ. Hãy tách thành nhiều khu vực.',
  ],
} as const satisfies Record<string, readonly [string, string]>;

export type InputFault = keyof typeof INPUT_FAULTS;

/** The part of a zod issue that wording needs. Our schemas put an `InputFault` in `message`. */
export interface InputIssue {
  message: string;
  path?: readonly PropertyKey[];
  code?: string;
  origin?: string;
  minimum?: number | bigint;
  maximum?: number | bigint;
  params?: { min?: number; max?: number };
  /** What each choice of a union found. */
  errors?: readonly (readonly InputIssue[])[];
}

/** For a schema's `error` option: the compiler checks that the fault has wording. */
export function fault(name: InputFault): { error: InputFault } {
  return { error: name };
}

function faultOf(issue: InputIssue): InputFault {
  if (Object.hasOwn(INPUT_FAULTS, issue.message)) return issue.message as InputFault;
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_high';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'required' : 'too_low';
  return issue.code === 'invalid_type' && issue.message.endsWith('undefined') ? 'required' : 'invalid';
}

export function describeIssue(issue: InputIssue, lang: Lang): string {
  const name = faultOf(issue);
  const format = name === 'amount_range' ? formatMoney : formatCount;
  return INPUT_FAULTS[name][lang === 'en' ? 0 : 1]
    .replace('{min}', format(Number(issue.params?.min ?? issue.minimum), lang))
    .replace('{max}', format(Number(issue.params?.max ?? issue.maximum), lang));
}

export interface FieldError {
  /** Dotted, such as `stops.1.contactPhone`. */
  path: string;
  message: string;
}

export function describeIssues(issues: readonly InputIssue[], lang: Lang): FieldError[] {
  return issues.flatMap((issue) => {
    const path = issue.path ?? [];
    // A union's first choice is its usual one, and its faults say more than "none matched".
    const inner = issue.errors?.[0]?.map((found) => ({ ...found, path: [...path, ...(found.path ?? [])] }));
    return inner
      ? describeIssues(inner, lang)
      : { path: path.map(String).join('.'), message: describeIssue(issue, lang) };
  });
}
