import { looksLikeName } from './contact';
import { readAddress, type ReadAddress } from './readAddress';

/** "1.", "2)" or "Đơn 3:" before a message of a list. */
const LIST_MARK = /^\s*(?:\d{1,2}(?:\)|[./]\s)|(?:đơn|don|order) ?#?\d{1,2} ?[:.)-]|[-*•]\s)\s*/i;
const RULE = /^[\s=_*–—-]*$/;

const HEADING = /^[^\d\n]*:$/;

const DETAILS = ['contactPhone', 'contactName', 'amount'] as const;
type Detail = (typeof DETAILS)[number];

function holdsAddress(read: ReadAddress): boolean {
  if (read.number !== undefined) return true;
  return (
    read.street !== '' && (read.district !== undefined || ('contactName' in read && 'contactPhone' in read))
  );
}

function hasPlace(text: string): boolean {
  const read = readAddress(text);
  return holdsAddress(read) || 'position' in read || 'unreadLink' in read;
}

/** The lines that hold a message's address or, failing any, its position. */
function placeLines(reads: ReadAddress[]): number[] {
  const addresses = reads.flatMap((read, line) => {
    const above = reads[line - 1];
    // "Bến Nghé, Q1" under "12 Lê Lợi" is the rest of that address.
    const goesOn = !read.number && !read.contactPhone && above?.number !== undefined && !above.district;
    return holdsAddress(read) && !goesOn ? [line] : [];
  });
  return addresses.length > 0 ? addresses : reads.flatMap((read, line) => (read.position ? [line] : []));
}

/** Lines with no blank one between them. Whatever stands before the first address stands before each. */
function splitLines(lines: string[]): string[] {
  const reads = lines.map((line) => readAddress(line));
  const places = placeLines(reads);
  if (places.length < 2) return [lines.join('\n')];

  const detailsOn = (line: number): Detail[] => {
    const held = DETAILS.filter((detail) => detail in reads[line]!);
    return held.length === 0 && looksLikeName(reads[line]!.street) ? ['contactName'] : held;
  };
  const leading = lines.slice(0, places[0]).flatMap((_, line) => detailsOn(line));
  const starts = places.map((place, index) => {
    const wanted = new Set(leading);
    let start = place;
    for (let line = place - 1; line > (places[index - 1] ?? -1); line--) {
      if (!detailsOn(line).every((detail) => wanted.delete(detail))) break;
      if (detailsOn(line).length > 0) start = line;
    }
    return index === 0 ? 0 : start;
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
  const messages = blocks
    .filter((block) => block.length > 0 && !HEADING.test(block.join('\n')))
    .flatMap(splitLines);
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
