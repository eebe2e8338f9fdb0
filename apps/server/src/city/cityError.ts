/** A fault in a map file or its source, in words for the person who gave it. */
export class CityError extends Error {}
