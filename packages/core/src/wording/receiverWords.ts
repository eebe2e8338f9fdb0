import { isSignalLost } from '../eta';
import type { ReceiverView } from '../schemas/receiver';
import { SERVICES } from '../services';
import type { Lang } from '../text';

/** English, then Vietnamese. The server puts them in the page's first bytes, so none may hold what a user wrote. */
const WORDS = {
  giftComing: ['A gift is coming for you', 'Có món quà đang đến với bạn'],
  parcelComing: ['A delivery is coming for you', 'Có đơn hàng đang đến với bạn'],
  collectorComing: ['A courier is coming to collect a payment', 'Tài xế đang đến để thu tiền'],
  giftWaiting: ['There is a gift for you', 'Bạn có một món quà'],
  giftArrived: ['Your gift has arrived', 'Quà của bạn đã đến'],
  parcelArrived: ['Your delivery has arrived', 'Đơn hàng của bạn đã đến'],
  collected: ['The courier has been to collect', 'Tài xế đã thu tiền'],
  missed: ['The courier could not reach you', 'Tài xế không gặp được bạn'],
  calledOff: ['This delivery was called off', 'Đơn giao này đã bị huỷ'],
  declined: ['You declined this gift', 'Bạn đã từ chối món quà này'],

  sayWhere: ['Say where and when to bring it.', 'Hãy chọn nơi và giờ nhận quà.'],
  notSent: ['The sender has yet to confirm it', 'Người gửi chưa xác nhận đơn'],
  finding: ['We are finding a courier', 'Đang tìm tài xế'],
  riding: ['A courier is on the way', 'Tài xế đang trên đường'],
  arriving: ['Arriving now', 'Sắp đến nơi'],
  eta: ['Arrives in about {minutes} min', 'Khoảng {minutes} phút nữa sẽ đến'],
  signalLost: ['Signal lost', 'Mất tín hiệu'],
  silent: [
    'We have lost touch with the courier, so we cannot say when. The sender knows.',
    'Chúng tôi đang mất liên lạc với tài xế nên chưa rõ giờ đến. Người gửi đã được báo.',
  ],
  deciding: [
    'If you are there, go to the door: the courier can still hand it over. The sender has been told.',
    'Nếu bạn đang ở đó, hãy ra nhận: tài xế vẫn có thể giao. Người gửi đã được báo.',
  ],
  goingBack: [
    'It is on its way back. The sender can tell you more.',
    'Đơn đang được trả về. Bạn có thể hỏi thêm người gửi.',
  ],
  nobodyComing: [
    'No courier is coming. The sender can tell you more.',
    'Sẽ không có tài xế đến. Bạn có thể hỏi thêm người gửi.',
  ],
  refunded: [
    'The sender has been told, and gets the money back.',
    'Người gửi đã được báo và được hoàn tiền.',
  ],
} as const;
type Words = keyof typeof WORDS;

const ARRIVING_S = 30;

function say(words: Words, lang: Lang): string {
  return WORDS[words][lang === 'en' ? 0 : 1];
}

function titleOf({ type, situation, declined }: ReceiverView): Words {
  const { hasCard, collects } = SERVICES[type];
  switch (situation) {
    case 'awaiting_address':
      return 'giftWaiting';
    case 'delivered':
      return hasCard ? 'giftArrived' : collects ? 'collected' : 'parcelArrived';
    case 'held':
    case 'with_operator':
    case 'returning':
    case 'returned':
      return 'missed';
    case 'cancelled':
    case 'no_courier':
      return declined ? 'declined' : 'calledOff';
    default:
      return hasCard ? 'giftComing' : collects ? 'collectorComing' : 'parcelComing';
  }
}

/** What is coming. */
export function receiverTitle(view: ReceiverView, lang: Lang): string {
  return say(titleOf(view), lang);
}

const WITHOUT_A_TIME: Partial<Record<ReceiverView['situation'], Words>> = {
  unpaid: 'notSent',
  paying: 'notSent',
  awaiting_address: 'sayWhere',
  silent: 'silent',
  held: 'deciding',
  with_operator: 'deciding',
  returning: 'goingBack',
  returned: 'nobodyComing',
  no_courier: 'nobodyComing',
  cancelled: 'nobodyComing',
};

interface Reader {
  lang: Lang;
  /** How old the courier's position is by now. */
  ageS: number;
  wordWindow: (deliverAt: string) => string;
}

/** When it comes, or why that cannot be said. Nothing, once it is delivered. */
export function receiverOutlook(view: ReceiverView, { lang, ageS, wordWindow }: Reader): string {
  const { situation, deliverAt, etaS } = view;
  if (situation === 'delivered') return '';
  const reason = view.declined ? 'refunded' : WITHOUT_A_TIME[situation];
  if (reason) return say(reason, lang);
  if (deliverAt && (situation !== 'on_its_way' || etaS === undefined)) return wordWindow(deliverAt);
  if (etaS === undefined) return say(view.courier ? 'riding' : 'finding', lang);
  if (isSignalLost(ageS)) return say('signalLost', lang);
  if (situation === 'on_its_way' && etaS < ARRIVING_S) return say('arriving', lang);
  return say('eta', lang).replace('{minutes}', String(Math.max(1, Math.round(etaS / 60))));
}
