import type { Term } from './wordIndex';
import { isFiller, type IndexedPlace } from './wordTable';

/** What a query word is worth when it is not in the name. */
const AS_KIND = 0.9;
export const AS_SURROUNDINGS = 0.75;
export const AS_FILLER = 0.7;
/** What a word of the name weighs when it only says what the place is. */
const GENERIC_WORD = 0.3;

const WEIGHT = { answered: 4, covered: 1.2, inOrder: 1, kindAsked: 0.5, unanswered: -0.8, otherName: -0.15 };

const NOWHERE = -2;

/**
 * Returns a function that gives, for a query, a bound on a place's match: from the most that its words are worth to
 * the terms, and how many of them they answer.
 */
export function matchBounds(
  places: IndexedPlace[],
): (terms: Term[]) => (position: number, worth: number, answered: number) => number {
  const kindWords = [...new Set(places.flatMap(({ kind }) => kind))];
  // How much of its shortest name one word can cover.
  const shareOfWord = Float32Array.from(places, ({ names, kind }) =>
    Math.max(...names.map((name) => 1 / name.reduce((sum, id) => sum + weightOf(id, kind), 0))),
  );
  return (terms) => {
    const asksKind = [terms[0], terms.at(-1)].some((term) => kindWords.some((id) => term?.quality[id] === 1));
    const form = WEIGHT.inOrder + (asksKind ? WEIGHT.kindAsked : 0);
    return (position, worth, answered) =>
      (WEIGHT.answered * worth) / terms.length +
      WEIGHT.unanswered * (terms.length - answered) +
      WEIGHT.covered * Math.min(1, answered * shareOfWord[position]!) +
      form;
  };
}

/** How well a place's best name answers the query. 0 when neither its name nor its kind has any of the words. */
export function textMatch(place: IndexedPlace, terms: Term[]): number {
  let best = 0;
  for (let form = 0; form < place.names.length; form++) {
    const match = nameMatch(place.names[form]!, place, terms);
    best = Math.max(best, match + (form < place.shownForms ? 0 : WEIGHT.otherName));
  }
  return best;
}

function nameMatch(name: number[], place: IndexedPlace, terms: Term[]): number {
  /** A bit for each word of the name that a term has taken. */
  let taken = 0;
  let answered = 0;
  let unanswered = 0;
  let pairsInOrder = 0;
  let kindAsked = false;
  let relevant = false;
  /** Where the phrase would go on, in the name and in the address. */
  let nextInName = NOWHERE;
  let nextAround = NOWHERE;

  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]!;
    const position = bestPosition(name, term, taken, nextInName);
    const around = bestPosition(place.surroundings, term, 0, nextAround);
    const inName = qualityAt(name, position, term);
    const inKind = qualityAt(place.kind, bestPosition(place.kind, term, 0, 0), term);
    const elsewhere = Math.max(
      inKind * AS_KIND,
      qualityAt(place.surroundings, around, term) * AS_SURROUNDINGS,
      term.optional ? AS_FILLER : 0,
    );
    const takesName = inName > 0 && inName >= elsewhere;
    answered += takesName ? inName : elsewhere;
    if (!takesName && elsewhere === 0) unanswered++;
    // People put the kind first in Vietnamese and last in English.
    kindAsked ||= inKind === 1 && (index === 0 || index === terms.length - 1);
    relevant ||= !term.optional && (takesName || inKind === 1);

    if (takesName) taken |= 1 << position;
    if (takesName && position === nextInName) pairsInOrder++;
    else if (!takesName && around === nextAround) pairsInOrder += 0.7;
    nextInName = takesName ? position + 1 : NOWHERE;
    nextAround = takesName || around < 0 ? NOWHERE : around + 1;
  }
  if (!relevant) return 0;

  return (
    (WEIGHT.answered * answered) / terms.length +
    WEIGHT.covered * coveredShare(name, place.kind, taken) +
    WEIGHT.inOrder * (terms.length > 1 ? pairsInOrder / (terms.length - 1) : 1) +
    WEIGHT.unanswered * unanswered +
    (kindAsked ? WEIGHT.kindAsked : 0)
  );
}

function weightOf(id: number, kind: number[]): number {
  return isFiller(id) || kind.includes(id) ? GENERIC_WORD : 1;
}

function coveredShare(name: number[], kind: number[], taken: number): number {
  let whole = 0;
  let covered = 0;
  for (let position = 0; position < name.length; position++) {
    const weight = weightOf(name[position]!, kind);
    whole += weight;
    if (taken & (1 << position)) covered += weight;
  }
  return covered / whole;
}

/** The free word that answers the term best, or -1; on a tie, the one that continues the phrase. */
function bestPosition(ids: number[], term: Term, taken: number, next: number): number {
  let best = -1;
  let quality = 0;
  for (let position = 0; position < ids.length; position++) {
    const candidate = term.quality[ids[position]!]!;
    if (candidate === 0 || candidate < quality || taken & (1 << position)) continue;
    if (candidate > quality || position === next) {
      best = position;
      quality = candidate;
    }
  }
  return best;
}

function qualityAt(ids: number[], position: number, term: Term): number {
  return position < 0 ? 0 : term.quality[ids[position]!]!;
}
