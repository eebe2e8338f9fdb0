// An entry of its own, `@errand/core/reading`, because its libraries are too heavy for every page's first load.
export * from './realPhone';
