import type { IndexedPlace, Term } from './wordIndex';

/** What a query word is worth when it is not in the name. */
const AS_KIND = 0.9;
const AS_SURROUNDINGS = 0.7;
const AS_FILLER = 0.7;
/** What a word of the name weighs when it only says what the place is. */
const GENERIC_WORD = 0.25;

const WEIGHT = { answered: 4, covered: 1.2, inOrder: 1 };

/** How well a place's best name answers the query. 0 when neither its name nor its kind has any of the words. */
export function textMatch(place: IndexedPlace, terms: Term[], fillerIds: ReadonlySet<number>): number {
  let best = 0;
  for (const name of place.names) best = Math.max(best, nameMatch(name, place, terms, fillerIds));
  return best;
}

function nameMatch(
  name: number[],
  place: IndexedPlace,
  terms: Term[],
  fillerIds: ReadonlySet<number>,
): number {
  const used: number[] = [];
  let answered = 0;
  let pairsInOrder = 0;
  let previous = -2;
  let relevant = false;

  for (const term of terms) {
    const position = bestPosition(name, term, used, previous + 1);
    const inName = position < 0 ? 0 : term.quality[name[position]!]!;
    const inKind = bestQuality(place.kind, term) * AS_KIND;
    const elsewhere = Math.max(
      inKind,
      bestQuality(place.surroundings, term) * AS_SURROUNDINGS,
      term.optional ? AS_FILLER : 0,
    );
    const takesName = inName > 0 && inName >= elsewhere;
    answered += takesName ? inName : elsewhere;
    relevant ||= !term.optional && (takesName || inKind === AS_KIND);
    if (takesName) {
      used.push(position);
      if (position === previous + 1) pairsInOrder++;
    }
    previous = takesName ? position : -2;
  }
  if (!relevant) return 0;

  let nameWeight = 0;
  let coveredWeight = 0;
  name.forEach((id, position) => {
    const weight = fillerIds.has(id) || place.kind.includes(id) ? GENERIC_WORD : 1;
    nameWeight += weight;
    if (used.includes(position)) coveredWeight += weight;
  });
  return (
    (WEIGHT.answered * answered) / terms.length +
    (WEIGHT.covered * coveredWeight) / nameWeight +
    WEIGHT.inOrder * (terms.length > 1 ? pairsInOrder / (terms.length - 1) : 1)
  );
}

/** The unused word of the name that answers the term best; on a tie, the one that continues the phrase. */
function bestPosition(name: number[], term: Term, used: number[], next: number): number {
  let best = -1;
  let quality = 0;
  for (let position = 0; position < name.length; position++) {
    const candidate = term.quality[name[position]!]!;
    if (candidate === 0 || candidate < quality || used.includes(position)) continue;
    if (candidate > quality || position === next) {
      best = position;
      quality = candidate;
    }
  }
  return best;
}

function bestQuality(ids: number[], term: Term): number {
  let best = 0;
  for (const id of ids) best = Math.max(best, term.quality[id]!);
  return best;
}
