import { foldText } from '@errand/core';

/** Each standard form with the other ways to write it. Names and queries both pass through this table. */
const SPELLINGS: Record<string, string[]> = {
  'benh vien': ['bv', 'hospital'],
  'dai hoc': ['dh', 'university'],
  'cao dang': ['cd', 'college'],
  'cong vien': ['cv', 'park'],
  'chung cu': ['cc', 'apartment', 'apartments'],
  'khach san': ['ks', 'hotel'],
  'ben xe': ['bx', 'bus station', 'coach station'],
  'san bay': ['airport', 'cang hang khong', 'phi truong'],
  'quoc te': ['international', 'intl'],
  'quoc gia': ['national'],
  'nha tho': ['church', 'cathedral'],
  'nha hat': ['theatre', 'theater'],
  'nha hang': ['restaurant'],
  'nha sach': ['bookstore', 'bookshop'],
  'nha thuoc': ['pharmacy'],
  'ngan hang': ['bank'],
  'bao tang': ['museum'],
  'buu dien': ['post office'],
  'thu vien': ['library'],
  'sieu thi': ['supermarket'],
  'san van dong': ['svd', 'stadium'],
  'trung tam': ['tt', 'center', 'centre'],
  'trung tam thuong mai': ['tttm', 'shopping mall', 'shopping center', 'shopping centre'],
  'khu cong nghiep': ['kcn', 'industrial park'],
  'khu che xuat': ['kcx'],
  'khu dan cu': ['kdc'],
  'khu du lich': ['kdl'],
  'ky tuc xa': ['ktx', 'ki tuc xa'],
  'nha van hoa': ['nvh'],
  'toa nha': ['building'],
  'cong ty': ['cty'],
  'ca phe': ['cafe', 'coffee', 'caphe'],
  'quoc lo': ['ql'],
  'thang 8': ['thang tam'],
  'cach mang thang 8': ['cmt8', 'cmt 8', 'cmtt'],
  '3/2': ['ba thang hai'],
  thpt: ['trung hoc pho thong', 'pho thong trung hoc', 'high school', 'ptth'],
  thcs: ['trung hoc co so', 'secondary school'],
  ubnd: ['uy ban nhan dan'],
  cho: ['market'],
  chua: ['pagoda'],
  cau: ['bridge'],
  ga: ['railway station', 'train station', 'nha ga'],
  truong: ['school'],
  duong: ['street', 'st', 'road', 'boulevard', 'dg'],
  'duong so': ['ds'],
  hem: ['alley'],
  quan: ['district', 'dist', 'q'],
  phuong: ['ward', 'p'],
  coop: ['co op'],
  'coop mart': ['coopmart', 'co opmart'],
  saigon: ['sai gon', 'sg'],
  tp: ['thanh pho', 'city'],
  hcm: ['ho chi minh'],
  'tp hcm': ['tphcm', 'hcmc', 'ho chi minh city'],
  vietnam: ['viet nam', 'vn'],
};

const STANDARD = new Map(
  Object.entries(SPELLINGS).flatMap(([standard, others]) =>
    others.map((other): [string, string] => [other, standard]),
  ),
);
const longestFirst = [...STANDARD.keys()].sort((a, b) => b.length - a.length);
const OTHER_SPELLING = new RegExp(`(?<![^ ])(?:${longestFirst.join('|')})(?![^ ])`, 'g');

/** Words that people add to an address or drop from a name without changing what they mean. */
export const FILLERS: ReadonlySet<string> = new Set(
  'tp hcm saigon vietnam duong truong so quan phuong the of'.split(' '),
);

/** The words as written, without case or accents. An alley number such as 12/3 is one word. */
export function writtenWords(text: string): string[] {
  return foldText(text).match(/\d+[a-z]?(?:\/\d+[a-z]?)+|[\p{L}\p{N}]+/gu) ?? [];
}

/** The same words with abbreviations, English terms and numbered districts in one standard form. */
export function standardWords(written: string[]): string[] {
  const text = written
    .join(' ')
    .replace(/\bng (?=\D)/g, 'nguyen ')
    .replace(/^d (?=[a-z]{2})/, 'duong ')
    .replace(OTHER_SPELLING, (other) => STANDARD.get(other)!)
    .replace(/\b(q|p)(?:uan |huong )?0?(\d{1,2})(?![^ ])/g, '$1$2')
    .replace(/\b(\d{1,2}) thang (\d{1,2})\b/g, '$1/$2')
    .replace(/\bql(\d)/g, 'quoc lo $1');
  return text ? text.split(' ') : [];
}

/** Equal for two spellings of one name. */
export function nameKey(name: string): string {
  return standardWords(writtenWords(name))
    .join(' ')
    .replace(/^(?:duong|truong) (?=\D)/, '');
}

/** Equal for two spellings of one street: Đường số 7, Số 7 and Street 7. */
export function streetKey(name: string): string {
  return standardWords(writtenWords(name))
    .join(' ')
    .replace(/^(?:duong )?so (?=\d)|^duong | duong$/g, '');
}
