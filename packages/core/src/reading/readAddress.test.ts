import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CITY_CENTRE, flatDistanceM } from '../geo';
import { splitMessages } from './messages';
import { readAddress } from './readAddress';

const PHONE = '+84905550142';

test.each([
  ['285/12 CMT8 P12 Q10', '285/12', 'CMT8', 'Phường 12', 'Quận 10'],
  ['285/12 CMT8 p12q10', '285/12', 'CMT8', 'Phường 12', 'Quận 10'],
  ['8A/11D1 Thái Văn Lung, Q1', '8A/11D1', 'Thái Văn Lung', undefined, 'Quận 1'],
  ['C18 hoang hoa tham tan binh', 'C18', 'hoang hoa tham', undefined, 'Quận Tân Bình'],
  ['42/7bis Nguyễn Thị Minh Khai', '42/7bis', 'Nguyễn Thị Minh Khai', undefined, undefined],
  ['47 bis nguyen dinh chieu q1', '47 bis', 'nguyen dinh chieu', undefined, 'Quận 1'],
  ['Nhà số 25 Lê Lợi Q1', '25', 'Lê Lợi', undefined, 'Quận 1'],
  ['số 121, đường Lê Lợi, P. Bến Nghé, Q.1, TP.HCM', '121', 'đường Lê Lợi', 'Phường Bến Nghé', 'Quận 1'],
  ['72 - 74 Lê Lợi - F.4 - Q.GV', '72-74', 'Lê Lợi', 'Phường 4', 'Quận Gò Vấp'],
  ['50 dien bien phu q.bt', '50', 'dien bien phu', undefined, 'Quận Bình Thạnh'],
  ['50 bach dang tb', '50', 'bach dang', undefined, 'Quận Tân Bình'],
  [
    '45/12 Nguyễn Văn Đậu, Phường Bình Lợi Trung, TP.HCM',
    '45/12',
    'Nguyễn Văn Đậu',
    'Phường Bình Lợi Trung',
    undefined,
  ],
  ['2 Lê Lợi phường Sài Gòn tphcm', '2', 'Lê Lợi', 'Phường Sài Gòn', undefined],
  ['9 vo van ngan phuong linh chieu thu duc hcm', '9', 'vo van ngan', 'Phường linh chieu', 'Thủ Đức'],
  ['12 Tân Phú, Phường Tân Phú, Quận 7', '12', 'Tân Phú', 'Phường Tân Phú', 'Quận 7'],
  ['12 Tân Phú', '12', 'Tân Phú', undefined, undefined],
  ['300 nguyen tri phuong phuong 4 quan 10', '300', 'nguyen tri phuong', 'Phường 4', 'Quận 10'],
  ['300 Nguyễn Tri Phương Tân Bình', '300', 'Nguyễn Tri Phương', undefined, 'Quận Tân Bình'],
  ['161 xa lo ha noi', '161', 'xa lo ha noi', undefined, undefined],
  ['Số 628C, Xa Lộ Hà Nội', '628C', 'Xa Lộ Hà Nội', undefined, undefined],
  ['12K Nguyễn Trãi Q5', '12K', 'Nguyễn Trãi', undefined, 'Quận 5'],
  ['5 hẻm 12 Lê Lợi', '12/5', 'Lê Lợi', undefined, undefined],
  ['600 3/2 Q10', '600', '3/2', undefined, 'Quận 10'],
  [
    '20 Cô Giang, Ben Nghe Ward, District 1, Ho Chi Minh City, Vietnam',
    '20',
    'Cô Giang',
    'Phường Ben Nghe',
    'Quận 1',
  ],
  ['Lê Lợi số 25 quận nhất', '25', 'Lê Lợi', undefined, 'Quận 1'],
  ['1 Công xã Paris, Hồ Chí Minh 700000, Việt Nam', '1', 'Công xã Paris', undefined, undefined],
  ['3 Tháng 2', undefined, '3 Tháng 2', undefined, undefined],
  ['Đường số 7 Bình Tân', undefined, 'Đường số 7', undefined, 'Quận Bình Tân'],
  ['xa loi pagoda', undefined, 'xa loi pagoda', undefined, undefined],
  ['Cô Giang', undefined, 'Cô Giang', undefined, undefined],
  ['Ga Sài Gòn', undefined, 'Ga Sài Gòn', undefined, undefined],
  ['Quán 7 Kỳ Quan', undefined, 'Quán 7 Kỳ Quan', undefined, undefined],
  ['Phở Lệ', undefined, 'Phở Lệ', undefined, undefined],
])('%s is an address and nothing else', (text, number, street, ward, district) => {
  expect(readAddress(text)).toEqual({ number, street, ward, district });
  expect(readAddress(text.normalize('NFD'))).toEqual({ number, street, ward, district });
});

test.each([
  ['Lầu 3, 364 Cộng Hoà', '364', 'Cộng Hoà', 'Lầu 3'],
  ['lau 3 364 cong hoa', '364', 'cong hoa', 'lau 3'],
  ['Tầng 5, 72 Lê Thánh Tôn, Q1', '72', 'Lê Thánh Tôn', 'Tầng 5'],
  ['P.305, 2 Hải Triều Q1', '2', 'Hải Triều', 'P.305'],
  ['46 Nguyễn Văn Đậu (gọi trước khi giao)', '46', 'Nguyễn Văn Đậu', 'gọi trước khi giao'],
  ['46 nguyen van dau goi truoc khi giao', '46', 'nguyen van dau', 'goi truoc khi giao'],
  ['46 Nguyễn Hữu Cảnh cạnh nhà thuốc', '46', 'Nguyễn Hữu Cảnh', 'cạnh nhà thuốc'],
  [
    'Căn hộ A12.05, Sunrise City, 23 Nguyễn Hữu Thọ, Q7',
    '23',
    'Nguyễn Hữu Thọ',
    'Căn hộ A12.05, Sunrise City',
  ],
  ['46 Lê Lợi, đã ck 350k', '46', 'Lê Lợi', 'đã ck 350k'],
  ['46 Lê Lợi, không thu 350k', '46', 'Lê Lợi', 'không thu 350k'],
  ['46 Lê Lợi, tổng 350k, đã chuyển khoản', '46', 'Lê Lợi', 'tổng 350k, đã chuyển khoản'],
  ['46 Lê Lợi, 350k, 120k', '46', 'Lê Lợi', '350k, 120k'],
])('%s has directions, and no amount to collect', (text, number, street, directions) => {
  const read = readAddress(text);
  expect(read).toMatchObject({ number, street, directions });
  expect(read.amount).toBeUndefined();
});

describe('a message', () => {
  const MAI = {
    number: '336',
    street: 'Hai Bà Trưng',
    district: 'Quận 1',
    contactName: 'Chị Mai',
    contactPhone: PHONE,
    amount: 350_000,
  };

  test('is read in any order, on one line or several', () => {
    const pieces = ['Chị Mai', '0905 550 142', '336 Hai Bà Trưng Q1', 'thu 350k'];
    fc.assert(
      fc.property(
        fc.shuffledSubarray(pieces, { minLength: 4 }),
        fc.constantFrom(', ', '\n', '\r\n', ' - ', ' ', '. '),
        (order, separator) => void expect(readAddress(order.join(separator))).toEqual(MAI),
      ),
      { seed: 4, numRuns: 400 },
    );
  });

  test.each([
    'Người nhận: Chị Mai\nSĐT: 0905.550.142\nĐịa chỉ: 336 Hai Bà Trưng, Quận 1\nCOD: 350.000đ',
    '📍 336 Hai Bà Trưng, Q.1 ☎️ (+84) 905550142 Chị Mai 💰 350 ngàn',
    'Giao tới 336 Hai Bà Trưng q1, Chị Mai (0905550142), thu hộ 350,000',
  ])('%j is read past its labels', (text) => expect(readAddress(text)).toEqual(MAI));

  test.each([
    ['Nguyễn Văn An 0905550142 12 Lê Lợi', { contactName: 'Nguyễn Văn An', number: '12' }],
    ['chị Thu 350k, 12 Lê Lợi, 0905550142', { contactName: 'chị Thu', amount: 350_000 }],
    ['12 Lê Lợi 0905550142 thu 1tr2, ship 30k', { amount: 1_200_000, directions: 'ship 30k' }],
    ['12 Lê Lợi, 0905550142, 0905550143', { directions: '090 555 0143' }],
    [
      'e ơi giao cho c Hằng 15/2 Trần Khánh Dư p.Tân Định q1 sdt 0905550142 thu 420k nha',
      { contactName: 'c Hằng', number: '15/2', ward: 'Phường Tân Định', amount: 420_000 },
    ],
    ['Ship giúp mình: 123 Nguyễn Xí, P26. Sđt 0905.550.142 (Linh)', { contactName: 'Linh', number: '123' }],
    ['0905550142 giao gấp 12 Lê Lợi Q1', { number: '12', district: 'Quận 1', directions: 'giao gấp' }],
    ['2 áo thun, 12 Lê Lợi, 0905550142', { number: '12', directions: '2 áo thun' }],
    ['Mai 0905550142, chợ Bến Thành', { contactName: 'Mai', street: 'chợ Bến Thành' }],
    ['chợ Bến Thành 0905550142', { street: 'chợ Bến Thành' }],
    ['12 Lê Lợi kp 3, Bến Nghé, Q1, 0905550142', { street: 'Lê Lợi', quarter: 'kp 3, Bến Nghé' }],
    ['Mr John +1 415 555 0123, 12 Le Loi', { contactName: 'Mr John', contactPhone: '+14155550123' }],
  ])('%s', (text, read) => expect(readAddress(text)).toMatchObject({ contactPhone: PHONE, ...read }));
});

test.each([
  '10.7725, 106.6980',
  '10,7725, 106,6980',
  '106.6980 10.7725',
  `10°46'21.0"N 106°41'52.8"E`,
  'https://maps.google.com/?q=10.7725,106.698',
  'https://www.google.com/maps/search/?api=1&query=10.7725%2C106.698',
  'https://www.google.com/maps/place/Ch%E1%BB%A3/@10.79,106.68,15z/data=!3m1!4b1!8m2!3d10.7725!4d106.698!16s',
  '7P28QMFX+25',
  'QMFX+25 Quận 1',
])('%s is an exact position', (text) => {
  const { position, street, unreadLink } = readAddress(text);
  expect([position?.precision, street, unreadLink]).toEqual(['exact', '', undefined]);
  expect(flatDistanceM(position!, CITY_CENTRE)).toBeLessThan(60);
});

test("the middle of a link's view is only an estimate, and a short link holds nothing", () => {
  expect(readAddress('https://www.google.com/maps/@10.77,106.69,15z').position?.precision).toBe('estimated');
  expect(readAddress('https://maps.app.goo.gl/AbC123')).toEqual({ street: '', unreadLink: true });
});

test('a long run of what could be a house number is given up on', () => {
  expect(readAddress(`${'1bis-'.repeat(99)}!`).number).toBeUndefined();
});

test('any text is read without a fault', () => {
  const scraps = fc.constantFrom(
    ...'12 / , ( ) q p. 0905550142 thu k + ° hẻm tb \n - Lê QMFX+25 XXXXXXXX+XX'.split(' '),
    ' ',
  );
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.array(scraps, { maxLength: 40 }).map((all) => all.join('')),
  );
  fc.assert(
    fc.property(
      text,
      (typed) => typeof readAddress(typed).street === 'string' && splitMessages(typed).every(Boolean),
    ),
    { seed: 5, numRuns: 2000 },
  );
});

describe('a paste', () => {
  const people = [
    ['Chị Mai', '0905 550 142', '336 Hai Bà Trưng Q1', 'thu 350k'],
    ['Anh Tú', '0905 550 143', '12/3 Nguyễn Trãi, Q5', 'thu 1tr2'],
    ['Lan', '0905 550 144', 'Chợ Bà Chiểu, Bình Thạnh', 'thu 90k'],
  ];

  test('is split into its messages, however they are laid out', () => {
    const layouts = fc.constantFrom(
      [', ', '\n'],
      [', ', '\n\n'],
      ['\n', '\n\n'],
      ['\r\n', '\r\n---\r\n'],
      ['\n', '\n'],
    );
    fc.assert(
      fc.property(
        fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
        layouts,
        (order, [within, between]) => {
          const messages = people.map((person) => order.map((at) => person[at]).join(within));
          expect(splitMessages(messages.join(between))).toEqual(
            messages.map((text) => text.replace(/\r/g, '')),
          );
        },
      ),
      { seed: 6, numRuns: 200 },
    );
  });

  test('loses the numbers of its list, and keeps those of its houses', () => {
    expect(splitMessages('1. 12 Lê Lợi\n2) 14 Lê Lai\nĐơn 3: 1/5 Cô Bắc')).toEqual([
      '12 Lê Lợi',
      '14 Lê Lai',
      '1/5 Cô Bắc',
    ]);
  });

  test('of messages that differ in their lines keeps each whole, and drops a heading', () => {
    const messages = [
      'Chị Mai 0905550142\n12 Lê Lợi\nBến Nghé, Q1\ngọi trước',
      'Anh Tú 0905550143\n14 Lê Lai Q1\n2 áo thun\nthu 200k',
      'Lan\n0905550144\n5 Cô Bắc',
      'Chị Hà 0905550145, Vincom Đồng Khởi',
    ];
    expect(splitMessages(`Đơn hôm nay:\n\n${messages.join('\n')}`)).toEqual(messages);
  });

  test('of one message is one, with blank lines too', () => {
    expect(splitMessages(people[0].join('\n\n'))).toEqual([people[0].join('\n')]);
    expect(splitMessages(' \n')).toEqual([]);
  });
});
