import { readAddress, type ReadAddress } from './readAddress';

/** "1.", "2)" or "Đơn 3:" before a message of a list. */
const LIST_MARK = /^\s*(?:\d{1,2}(?:\)|[./]\s)|(?:đơn|don|order) ?#?\d{1,2} ?[:.)-]|[-*•]\s)\s*/i;
const RULE = /^[\s=_*–—-]*$/;

type Trait = 'address' | 'contactPhone' | 'contactName' | 'amount';

function traitsOf(read: ReadAddress): Trait[] {
  const hasAddress = read.number !== undefined || (read.street !== '' && read.district !== undefined);
  const details = (['contactPhone', 'contactName', 'amount'] as const).filter((trait) => trait in read);
  return hasAddress ? ['address', ...details] : details;
}

function hasPlace(text: string): boolean {
  const read = readAddress(text);
  return traitsOf(read).includes('address') || 'position' in read || 'unreadLink' in read;
}

/** Lines with no blank one between them. A message ends where its address, or the line that opens it, comes again. */
function splitLines(lines: string[]): string[] {
  const reads = lines.map((line) => readAddress(line));
  const traits = reads.map(traitsOf);
  const addresses = traits.flatMap((held, line) => (held.includes('address') ? [line] : []));
  const places =
    addresses.length > 0 ? addresses : reads.flatMap((read, line) => (read.position ? [line] : []));
  if (places.length < 2) return [lines.join('\n')];

  // As many lines as stood before the first address stand before each, unless they are its forerunner's details.
  const leading = traits.slice(0, places[0]).flat();
  const starts = places.map((place, index) => {
    if (index === 0) return 0;
    const earliest = Math.max(places[index - 1]! + 1, place - places[0]!);
    let start = place;
    while (
      start > earliest &&
      traits[start - 1]!.every(
        (trait) => leading.includes(trait) || (trait === 'contactName' && leading.length > 0),
      )
    )
      start--;
    return start;
  });
  return starts.map((start, index) => lines.slice(start, starts[index + 1]).join('\n'));
}

/** One text for each message of a paste: a line each, or several lines each. A single message gives one. */
export function splitMessages(pasted: string): string[] {
  const blocks: string[][] = [[]];
  const lines = pasted.split(/\r\n?|\n/);
  const isList = lines.filter((line) => LIST_MARK.test(line)).length > 1;
  for (const line of lines) {
    const text = (isList ? line.replace(LIST_MARK, '') : line).trim();
    if (RULE.test(text)) blocks.push([]);
    else blocks.at(-1)!.push(text);
  }
  const messages = blocks.filter((lines) => lines.length > 0).flatMap(splitLines);
  // One message may itself be written with blank lines.
  if (
    messages.filter(hasPlace).length > 1 ||
    messages.filter((text) => readAddress(text).contactPhone).length > 1
  ) {
    const isWhole = messages.every((text) => hasPlace(text) || readAddress(text).street !== '');
    return isWhole ? messages : splitLines(blocks.flat());
  }
  return messages.length > 0 ? [messages.join('\n')] : [];
}
