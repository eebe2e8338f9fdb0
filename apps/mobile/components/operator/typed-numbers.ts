import { LIMITS, percentField, readOr } from '@errand/core';
import * as z from 'zod';

/** `7,5`, `7.5` and `7.5 %` alike. Three decimals would be thousands, and are refused. */
function parseDecimal(typed: string, unit: string): number | undefined {
  const [, number] = new RegExp(`^(\\d+(?:[.,]\\d\\d?)?)\\s*(?:${unit})?$`, 'i').exec(typed.trim()) ?? [];
  return number === undefined ? undefined : Number(number.replace(',', '.'));
}

export const typedPercent = z
  .string()
  .transform(
    readOr('percent', (typed) => percentField.safeParse(parseDecimal(typed.trim() || '0', '%')).data),
  );

/** Kilometres, as metres. */
export const typedRadius = z.string().transform(
  readOr('radius', (typed) => {
    const metres = Math.round((parseDecimal(typed, 'km') ?? 0) * 1000);
    return metres >= LIMITS.areaRadiusM.min && metres <= LIMITS.areaRadiusM.max ? metres : undefined;
  }),
);
