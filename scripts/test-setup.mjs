// Run once before the journeys or the screen tests. A stand-in starts from the bundle at a third of the cost.
export { ensureServer as default } from './build.mjs';
