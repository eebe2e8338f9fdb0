import type { PlaceRecord } from './placeRecord';
import { AS_FILLER, AS_SURROUNDINGS } from './textMatch';
import type { Term } from './wordIndex';
import type { WordTable } from './wordTable';

interface Candidates {
  /** Positions in the table. */
  found: number[];
  /** By position: the most that the place's words can be worth to the terms, and how many terms they answer. */
  worth: Float32Array;
  answered: Uint8Array;
}

/** The places that hold a word in a name or their kind, and those that hold it only in their address. */
interface Holders {
  named: number[];
  around: number[];
}

/** Gives the places that answer all the required terms but at most `missing`. The answer lasts until the next call. */
export type FindCandidates = (terms: Term[], missing: number) => Candidates;

export function candidatesAmong(
  { places, holders }: WordTable,
  isWanted: (place: PlaceRecord) => boolean,
): FindCandidates {
  const wanted = Uint8Array.from(places, ({ record }) => Number(isWanted(record)));
  const known = new Map<number, Holders>();
  const answered = new Uint8Array(places.length);
  const isNamed = new Uint8Array(places.length);
  const worth = new Float32Array(places.length);
  const termWorth = new Float32Array(places.length);

  function holdersOf(id: number): Holders {
    let split = known.get(id);
    if (split) return split;
    known.set(id, (split = { named: [], around: [] }));
    for (const position of holders[id]!) {
      if (!wanted[position]) continue;
      const { names, kind } = places[position]!;
      split[kind.includes(id) || names.some((name) => name.includes(id)) ? 'named' : 'around'].push(position);
    }
    return split;
  }

  return (terms, missing) => {
    const required = terms.filter((term) => !term.optional);
    const needed = terms.length - missing;
    const found: number[] = [];
    answered.fill(terms.length - required.length);
    worth.fill(AS_FILLER * (terms.length - required.length));
    isNamed.fill(0);

    function credit(positions: number[], value: number, inName: number): void {
      for (const position of positions) {
        isNamed[position]! |= inName;
        const before = termWorth[position]!;
        if (value <= before) continue;
        termWorth[position] = value;
        worth[position]! += value - before;
        if (before === 0 && ++answered[position]! === needed) found.push(position);
      }
    }

    for (const { wordIds, quality, optional } of terms) {
      // A filler is answered anyhow, and is worth more only where the place has it.
      termWorth.fill(optional ? AS_FILLER : 0);
      for (const id of wordIds) {
        const { named, around } = holdersOf(id);
        credit(named, quality[id]!, optional ? 0 : 1);
        credit(around, AS_SURROUNDINGS * quality[id]!, 0);
      }
    }
    return { found: found.filter((position) => isNamed[position]), worth, answered };
  };
}
