import { isServed } from '@errand/core';

import { useConfig } from '@/api/config';
import { positionOf, useLocation } from '@/stores/location';
import { createUserStore } from '@/stores/user-store';

const useAfar = createUserStore({ name: 'afar', version: 1, initial: { chosen: false } });

export function sendFromAfar(chosen = true): void {
  useAfar.setState({ chosen });
}

/** She has chosen to send to the city, and is not known to be in it. Only her stops are checked, and she pays ahead. */
export function useSendsFromAfar(): boolean {
  const chosen = useAfar((state) => state.chosen);
  const position = useLocation(positionOf);
  const areas = useConfig().data?.areas;
  return chosen && !(position && areas && isServed([position], areas));
}
