// An entry of its own, `@errand/core/reading`, because its libraries are too heavy for every page's first load.
export * from './houseNumber';
export * from './messages';
export * from './readAddress';
export * from './realPhone';
export type { District } from './localities';
