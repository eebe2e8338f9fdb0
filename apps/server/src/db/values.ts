import { v7 } from 'uuid';
import type { Flag } from './tables';

/** Ids sort by the time they were made, so a list pages by id alone. */
export function newId(): string {
  return v7();
}

export function flag(value: boolean | undefined): Flag {
  return value ? 1 : 0;
}

/** For a patch, which leaves alone what it does not name. */
export function optionalFlag(value: boolean | undefined): Flag | undefined {
  return value === undefined ? undefined : flag(value);
}

export function isoTime(millis: number): string {
  return new Date(millis).toISOString();
}

export function optionalIsoTime(millis: number | null): string | undefined {
  return millis === null ? undefined : isoTime(millis);
}
