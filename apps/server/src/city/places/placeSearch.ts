import { CITY_CENTRE, flatDistanceM, foldText, type LatLng, type Pasted, type Place } from '@errand/core';
import { readAddress, type ReadAddress } from '@errand/core/reading';
import type { City } from '../../ports/city';
import { maxBy } from '../lists';
import {
  MISFIT_WEIGHT,
  createAddressSearch,
  numberedName,
  type Answer,
  type Question,
} from './addressSearch';
import { formatAddress, parseAddress, untitled, type Locality } from './districts';
import { alongStreet } from './houseNumbers';
import { bestFirst, createShortlist, standingOf, type Match } from './shortlist';
import { steeringOf, type Steering } from './steering';
import { writtenWords } from './vocabulary';
import type { WordTable } from './wordTable';

const RESULTS = 8;
/** A result this far behind the best is noise. */
const SCORE_SPREAD = 2;
/** Up to this misfit, a place counts as lying where the text says. */
const FITS = 0.55;
/** From this match, a name that begins with the typed number holds the typed words too. */
const WHOLE_NAME = 5;
/** Two doors with one address this far apart leave the pin in doubt. */
const OTHER_DOOR_M = 300;

interface Ground {
  localityAt(at: LatLng): Locality;
  reverse: City['reverse'];
}

const listed = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(', ');

export function createPlaceSearch(table: WordTable, { localityAt, reverse }: Ground): City['searchPlaces'] {
  const shortlist = createShortlist(table);
  const steer = (read: ReadAddress): Steering => steeringOf(read, localityAt);
  const records = table.places.map(({ record }) => record);
  const findAddress = createAddressSearch(records, shortlist, steer);

  function answerOf({ read, near, steering }: Question, { record, match }: Match, steered: boolean): Answer {
    const isPoint = record.role === 'spot' || record.role === 'stop';
    const answers = alongStreet({ pieces: [record] }, read.ward !== undefined).map((at): Answer => {
      const mapped = parseAddress(at.address, isPoint);
      const misfit = record.role === 'district' ? undefined : steering.misfit(at, mapped);
      const { address, lat, lng } = at;
      return {
        place: { name: record.name, address, lat, lng, precision: isPoint ? 'exact' : 'street' },
        mapped,
        misfit,
        score: match + standingOf(record, at, near) - (steered ? MISFIT_WEIGHT * (misfit ?? 0.5) : 0),
      };
    });
    return maxBy(answers, ({ score }) => score)!;
  }

  function findName(question: Question, text: string, steered = true): Answer[] {
    const matches = shortlist(text, (steered && question.steering.middle) || question.near);
    return matches.map((match) => answerOf(question, match, steered));
  }

  /** A district may say where a place is, or be in its name ("chợ Tân Bình"), so both readings compete. */
  function withoutNumber(question: Question): Answer[] {
    const { street, quarter, ward, district, directions = '' } = question.read;
    const name = listed(street, quarter);
    if (!ward && !district) return findName(question, name || directions);
    // A number with no street is no place's name.
    if (/^\d+[a-z]?$/i.test(name)) return [];
    const whole = listed(
      name,
      ward,
      district && (/\d/.test(district) || !name ? district : untitled(district)),
    );
    return [...(name ? findName(question, name) : []), ...findName(question, whole, false)];
  }

  /** A leading number may be a house's, part of a name ("7 Kỳ Quan"), or a flat's in a named building. */
  function withNumber(question: Question): Answer[] {
    const { read } = question;
    const houses = findAddress(question);
    const isSpot = ({ place }: Answer): boolean => place.precision === 'exact';
    const named = shortlist(`${read.number} ${read.street}`, question.near, 'numberedNames')
      .filter(
        ({ record, match }) =>
          match >= WHOLE_NAME &&
          record.name.includes(' ') &&
          writtenWords(record.name)[0] === foldText(read.number!),
      )
      .map((match) => answerOf(question, match, true));
    if (houses.length + named.length > 0) return [...houses, ...named];
    return findName(question, read.street)
      .filter((answer) => isSpot(answer) && holdsWords(answer.place.name, read.street))
      .map(({ place, ...answer }) => ({
        ...answer,
        place: { ...place, name: numberedName(read, place.name), precision: 'estimated' },
      }));
  }

  return (text, near = CITY_CENTRE) => {
    const read = readAddress(text);
    const told = { ...pastedIn(read), ...(read.unreadLink && { unreadLink: true as const }) };
    if (read.position) {
      const place = read.street ? typedPlace(read, read.position) : reverse(read.position);
      return { items: [{ ...place!, precision: read.position.precision }], ...told };
    }
    const question = { read, near, steering: steer(read) };
    const answers = bestFirst(read.number ? withNumber(question) : withoutNumber(question));
    const fitting = answers.find(({ misfit = 0 }) => misfit <= FITS);
    const asTyped = typedPlace(read, fitting?.place ?? question.steering.middle ?? near);
    return { items: resultsOf(answers, read), ...told, ...(asTyped && { asTyped }) };
  };
}

function holdsWords(name: string, text: string): boolean {
  const words = writtenWords(name).join(' ');
  return writtenWords(text).every((word) => words.includes(word));
}

function pastedIn({ contactName, contactPhone, amount, directions }: ReadAddress): { pasted?: Pasted } {
  const details = Object.entries({ contactName, contactPhone, amount, directions });
  const given = details.filter(([, value]) => value !== undefined);
  return given.length > 0 ? { pasted: Object.fromEntries(given) } : {};
}

function typedPlace(read: ReadAddress, { lat, lng }: LatLng): Place | undefined {
  const [name, ...rest] = [numberedName(read, read.street), read.quarter, read.ward, read.district].filter(
    Boolean,
  );
  return name ? { name, address: listed(...rest), lat, lng, precision: 'street' } : undefined;
}

/** The typed ward and district stand in place of the map's, which may be older, newer or across the street. */
function worded({ place, mapped, misfit, quarter }: Answer, read: ReadAddress, isBest: boolean): Place {
  const fits = (misfit ?? 0) <= FITS;
  // Of the others, one that lies elsewhere says so, and can be chosen by someone who mistook the district.
  if (misfit === undefined || (!fits && !(isBest && read.number))) return place;
  // A guessed pin may be in the next ward, so it names the ward only where there is no district to tell it by.
  const isGuess = read.number !== undefined && place.precision !== 'exact';
  const ownWard =
    !quarter && (isGuess ? !mapped.district && !read.district : misfit === 0) ? mapped.ward : undefined;
  const locality = {
    ward: read.ward ?? ownWard,
    district: read.district ?? (read.ward ? undefined : mapped.district),
  };
  const precision = fits || place.precision === 'street' ? place.precision : 'estimated';
  return { ...place, address: formatAddress(locality, listed(mapped.street, quarter)), precision };
}

function resultsOf(answers: Answer[], read: ReadAddress): Place[] {
  const results: Place[] = [];
  const lineOf = ({ name, address }: Place): string => foldText(`${name} ${address}`);
  const lines: string[] = [];
  const answered = new Set<string>();
  for (const answer of answers) {
    if (results.length === RESULTS || answer.score < answers[0]!.score - SCORE_SPREAD) break;
    const place = worded(answer, read, results.length === 0);
    // One guess is enough for a street in a district, and none beside the house itself.
    const stretch = `${place.name} ${answer.mapped.district ?? answer.place.address}`;
    if (read.number && place.precision !== 'exact' && answered.has(stretch)) continue;
    answered.add(stretch);
    const twin = results[lines.indexOf(lineOf(place))];
    if (!twin) lines[results.push(place) - 1] = lineOf(place);
    else if (
      read.number &&
      place.precision === 'exact' &&
      twin.precision === 'exact' &&
      flatDistanceM(twin, place) > OTHER_DOOR_M
    ) {
      twin.precision = 'estimated';
    }
  }
  return results;
}
