import { CITY_TIME_ZONE } from '@errand/core';

// @date-fns/tz asks Intl for a zone's offset several times for each date. Hermes cannot say, so every time would be
// an Invalid Date. The full polyfill ships a zone database for an answer that has been the same since 1975.
const cityOffset = { format: () => 'GMT+07:00' };

Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct: (Native, [locales, options]: ConstructorParameters<typeof Intl.DateTimeFormat>) =>
    options?.timeZone === CITY_TIME_ZONE && options.timeZoneName === 'longOffset'
      ? cityOffset
      : new Native(locales, options),
});
