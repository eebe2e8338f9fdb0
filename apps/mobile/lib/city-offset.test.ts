test("times are the city's on an engine that cannot name a zone's offset, as Hermes cannot", () => {
  const Engine = Intl.DateTimeFormat;
  Intl.DateTimeFormat = function (locales, options) {
    if (options?.timeZoneName === 'longOffset') throw new RangeError('Invalid timeZoneName');
    return new Engine(locales, options);
  };
  const noon = '2027-01-06T05:00:00Z';

  jest.isolateModules(() =>
    expect(() => require('@errand/core').cityTime(noon)).toThrow('Invalid time value'),
  );
  jest.isolateModules(() => {
    require('./intl');
    expect(require('@errand/core').cityTime(noon)).toBe('12:00');
  });
  Intl.DateTimeFormat = Engine;
});
