import { formatMoney } from '../amounts';
import { LIMITS } from '../limits';
import type { Lang } from '../text';

/** Each refusal's HTTP status, English and Vietnamese. `{amount}` and `{wait}` are filled from its details. */
const REFUSALS = {
  invalid_input: [400, 'Some of what was sent is not valid.', 'Có thông tin chưa hợp lệ.'],
  wrong_code: [
    400,
    'That code is not right. Check it and try again.',
    'Mã chưa đúng. Hãy kiểm tra và nhập lại.',
  ],
  code_expired: [
    400,
    'That code no longer works. Ask for a new one.',
    'Mã này không còn hiệu lực. Hãy lấy mã mới.',
  ],
  sign_in_method_off: [
    400,
    'That way of signing in is not set up here.',
    'Cách đăng nhập này chưa được bật.',
  ],
  bad_photo: [
    400,
    'That file is not a JPEG, PNG or WebP picture that we can read.',
    'Không đọc được tệp này. Hãy dùng ảnh JPEG, PNG hoặc WebP.',
  ],
  signed_out: [401, 'Please sign in again.', 'Vui lòng đăng nhập lại.'],
  insufficient_balance: [
    402,
    'Your wallet is {amount} short. Top up or pay another way.',
    'Ví còn thiếu {amount}. Hãy nạp thêm hoặc chọn cách khác.',
  ],
  card_declined: [
    402,
    'Your card was declined. Try another card or pay another way.',
    'Thẻ bị từ chối. Hãy thử thẻ khác hoặc cách thanh toán khác.',
  ],
  insufficient_funds: [
    402,
    'Your card has insufficient funds. Try another card.',
    'Thẻ không đủ số dư. Hãy thử thẻ khác.',
  ],
  card_expired: [402, 'Your card has expired. Try another card.', 'Thẻ đã hết hạn. Hãy thử thẻ khác.'],
  card_not_confirmed: [
    402,
    'Your bank did not confirm the payment. Nothing was charged.',
    'Ngân hàng chưa xác nhận giao dịch. Bạn chưa bị trừ tiền.',
  ],
  payment_failed: [
    402,
    'The payment did not go through. Nothing was charged.',
    'Thanh toán không thành công. Bạn chưa bị trừ tiền.',
  ],
  transfer_expired: [
    402,
    'Your transfer did not reach us in time. If you sent it, it will go to your wallet.',
    'Chúng tôi chưa nhận được khoản chuyển. Nếu bạn đã chuyển, tiền sẽ vào ví của bạn.',
  ],
  forbidden: [403, 'Your account cannot do this.', 'Tài khoản của bạn không có quyền làm việc này.'],
  not_found: [404, 'We could not find that.', 'Không tìm thấy nội dung này.'],
  order_limit: [
    409,
    `Limit of ${LIMITS.activeOrders} active orders reached`,
    `Đã đạt giới hạn ${LIMITS.activeOrders} đơn đang hoạt động`,
  ],
  price_changed: [
    409,
    'The total is now {amount}. Please check it and confirm.',
    'Tổng tiền hiện là {amount}. Hãy kiểm tra và xác nhận lại.',
  ],
  out_of_stock: [409, 'There is not enough stock for this order.', 'Không còn đủ hàng cho đơn này.'],
  product_unavailable: [409, 'One of these products is no longer sold.', 'Có sản phẩm không còn được bán.'],
  amount_due: [
    409,
    'Pay the {amount} due on an earlier order first.',
    'Hãy thanh toán {amount} còn thiếu của đơn trước.',
  ],
  wrong_status: [
    409,
    'This order has moved on, so that is no longer possible.',
    'Đơn đã đổi trạng thái nên không thể làm việc này.',
  ],
  payment_pending: [
    409,
    'We are still checking the last payment for this order.',
    'Chúng tôi vẫn đang kiểm tra lần thanh toán trước của đơn này.',
  ],
  job_taken: [409, 'Another courier has taken this job.', 'Tài xế khác đã nhận đơn này.'],
  courier_offline: [409, 'Go online to accept jobs.', 'Hãy bật trực tuyến để nhận đơn.'],
  courier_busy: [409, 'The current job must be finished first.', 'Cần hoàn thành đơn hiện tại trước.'],
  cash_needed: [409, 'Record the {amount} in cash first.', 'Hãy ghi nhận đã thu {amount} tiền mặt trước.'],
  wrong_amount: [409, 'The amount must be {amount}.', 'Số tiền phải là {amount}.'],
  approval_needed: [
    409,
    'This is more than 20% over the estimate. Ask the customer first.',
    'Giá vượt dự tính hơn 20%. Hãy hỏi ý khách trước.',
  ],
  already_done: [409, 'That has already been done.', 'Việc này đã được thực hiện rồi.'],
  list_full: [409, 'This list is full. Remove one first.', 'Danh sách đã đầy. Hãy xoá bớt một mục.'],
  stock_reserved: [
    409,
    'Waiting orders hold more than that stock.',
    'Các đơn đang chờ giữ nhiều hàng hơn mức tồn kho này.',
  ],
  account_in_use: [409, 'This account still has {cause}.', 'Tài khoản này vẫn còn {cause}.'],
  last_operator: [409, 'Errand needs at least one operator.', 'Errand cần ít nhất một điều phối viên.'],
  too_large: [413, 'That is too large to send.', 'Dữ liệu gửi lên quá lớn.'],
  outside_area: [422, 'Delivery not yet available here', 'Chưa hỗ trợ giao hàng tại đây'],
  mixed_suppliers: [
    422,
    `One order holds goods from at most ${LIMITS.suppliers} shops.`,
    `Mỗi đơn chỉ gồm hàng của tối đa ${LIMITS.suppliers} cửa hàng.`,
  ],
  supplier_closed: [
    409,
    'A shop of this order is closed now. Choose a later time.',
    'Có cửa hàng trong đơn đang đóng cửa. Hãy chọn giờ khác.',
  ],
  slot_unavailable: [
    409,
    'That time is no longer possible. Choose another.',
    'Khung giờ này không còn nhận được. Hãy chọn giờ khác.',
  ],
  too_late: [409, 'The time for this has passed.', 'Đã quá thời hạn để làm việc này.'],
  too_many_reports: [
    409,
    'This order has all the reports that it can hold. Please call the hotline.',
    'Đơn này đã nhận đủ số báo cáo. Vui lòng gọi tổng đài.',
  ],
  no_approval_needed: [
    409,
    'You may spend up to {amount} without asking.',
    'Bạn được chi tới {amount} mà không cần hỏi khách.',
  ],
  not_giftable: [
    422,
    'One of these products cannot be sent as a gift.',
    'Có sản phẩm không thể gửi làm quà.',
  ],
  contact_needed: [
    422,
    'Add a phone number so that the courier can reach you.',
    'Hãy thêm số điện thoại để tài xế liên lạc với bạn.',
  ],
  payment_method_off: [422, 'That way of paying is not available.', 'Hiện chưa hỗ trợ cách thanh toán này.'],
  refund_too_high: [422, 'At most {amount} can be refunded.', 'Chỉ có thể hoàn tối đa {amount}.'],
  key_reused: [
    422,
    'That idempotency key was used for a different request.',
    'Khoá chống lặp này đã được dùng cho yêu cầu khác.',
  ],
  rate_limited: [
    429,
    'Too many tries. Wait {wait} and try again.',
    'Bạn thao tác quá nhiều lần. Hãy đợi {wait} rồi thử lại.',
  ],
  resend_too_soon: [
    429,
    'Wait {wait} before asking for another code.',
    'Hãy đợi {wait} trước khi lấy mã mới.',
  ],
  too_many_codes: [
    429,
    'Too many codes today. Try again in {wait}.',
    'Hôm nay bạn đã lấy quá nhiều mã. Hãy thử lại sau {wait}.',
  ],
  server_error: [
    500,
    'Something went wrong on our side. Please try again.',
    'Hệ thống đang gặp sự cố. Vui lòng thử lại.',
  ],
  unavailable: [
    503,
    'Errand cannot do that just now. Please try again shortly.',
    'Errand tạm thời chưa xử lý được. Vui lòng thử lại sau ít phút.',
  ],
  proxy_unknown: [
    503,
    'This server does not know the proxy in front of it. Its operator must name it in TRUST_PROXY.',
    'Máy chủ chưa nhận biết proxy phía trước. Người vận hành cần khai báo proxy trong TRUST_PROXY.',
  ],
  code_not_sent: [
    503,
    'We could not send the code. Please try again.',
    'Chưa gửi được mã. Vui lòng thử lại.',
  ],
} as const satisfies Record<string, readonly [number, string, string]>;

/** What keeps an account from being deleted, as `details.cause` of `account_in_use`. */
const ACCOUNT_USES = {
  active_order: [
    'an active order. Finish or cancel it first',
    'đơn đang hoạt động. Hãy hoàn tất hoặc huỷ trước',
  ],
  goods_to_return: ['goods to bring back. Return them first', 'hàng cần mang trả. Hãy trả hàng trước'],
  open_report: [
    'an open report. An operator has to resolve it first',
    'báo cáo chưa xử lý. Hãy đợi điều phối viên giải quyết',
  ],
  wallet: ['money in its wallet. Spend or withdraw it first', 'tiền trong ví. Hãy dùng hết hoặc rút trước'],
  due: ['an amount due. Pay it first', 'khoản còn thiếu. Hãy thanh toán trước'],
  collected: [
    'collected cash on its way back. Wait until it is returned',
    'tiền thu hộ chưa hoàn. Hãy đợi nhận lại tiền',
  ],
  courier: [
    "a courier's balance. Settle it with an operator first",
    'số dư tài xế. Hãy đối soát với điều phối viên trước',
  ],
  withdrawal: ['a withdrawal under way. Wait until it is paid', 'lệnh rút tiền đang chờ. Hãy đợi nhận tiền'],
  payment: [
    'a payment under way. Wait for it, or cancel it',
    'giao dịch đang xử lý. Hãy đợi hoặc huỷ giao dịch',
  ],
} as const satisfies Record<string, readonly [string, string]>;

export type AccountUse = keyof typeof ACCOUNT_USES;
export type RefusalCode = keyof typeof REFUSALS;

export function refusalStatus(code: RefusalCode): number {
  return REFUSALS[code][0];
}

function waitText(seconds: number | undefined, lang: Lang): string {
  if (!seconds) return lang === 'en' ? 'a moment' : 'một lát';
  const [count, en, vi] =
    seconds <= 60
      ? [seconds, 'second', 'giây']
      : seconds <= 3600
        ? [Math.ceil(seconds / 60), 'minute', 'phút']
        : [Math.ceil(seconds / 3600), 'hour', 'giờ'];
  return lang === 'en' ? `${count} ${en}${count === 1 ? '' : 's'}` : `${count} ${vi}`;
}

export function refusalText(
  code: RefusalCode,
  lang: Lang,
  details?: { amount?: number; retryAfterS?: number; cause?: AccountUse },
): string {
  return REFUSALS[code][lang === 'en' ? 1 : 2]
    .replace('{wait}', waitText(details?.retryAfterS, lang))
    .replace('{cause}', ACCOUNT_USES[details?.cause ?? 'active_order'][lang === 'en' ? 0 : 1])
    .replace('{amount}', formatMoney(details?.amount ?? 0, lang));
}
