import { randomInt } from 'node:crypto';
import crc16ccitt from 'crc/crc16ccitt';

const NAPAS = 'A000000727';
const TO_AN_ACCOUNT = 'QRIBFTTA';
const VND = '704';

function field(id: string, value: string): string {
  return id + String(value.length).padStart(2, '0') + value;
}

/** EMVCo's merchant-presented format, as Napas fills it for one transfer. */
export function vietQr(to: { bankBin: string; account: string }, amount: number, memo: string): string {
  const account = field('00', to.bankBin) + field('01', to.account);
  const text = [
    field('00', '01'),
    field('01', '12'),
    field('38', field('00', NAPAS) + field('01', account) + field('02', TO_AN_ACCOUNT)),
    field('53', VND),
    field('54', String(amount)),
    field('58', 'VN'),
    field('62', field('08', memo)),
    '6304',
  ].join('');
  return text + crc16ccitt(text).toString(16).toUpperCase().padStart(4, '0');
}

// No I, L or O, which people type for 1 and 0.
const MEMO_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function newMemo(): string {
  return `ERR${Array.from({ length: 8 }, () => MEMO_LETTERS[randomInt(MEMO_LETTERS.length)]).join('')}`;
}

/** All that could be a memo of ours. Banks change its case, break it with spaces, and run their own words into it. */
export function memosIn(text: string): string[] {
  const plain = text
    .toUpperCase()
    .replace(/[^\dA-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return [...plain.matchAll(/(?=(ERR.{8}))/g)].map(([, memo]) => memo!);
}
