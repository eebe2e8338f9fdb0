const { formatter } = require('@lingui/format-po');

module.exports = {
  locales: ['en', 'vi'],
  sourceLocale: 'en',
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}',
      include: ['api', 'app', 'components', 'lib', 'stores'].map((folder) => `<rootDir>/${folder}`),
      exclude: ['**/*.test.*'],
    },
  ],
  format: formatter({ lineNumbers: false }),
};
