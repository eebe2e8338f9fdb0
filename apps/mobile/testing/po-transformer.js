const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');

module.exports = {
  process(source) {
    const entries = Object.entries(formatter().parse(source));
    const messages = Object.fromEntries(
      entries.map(([id, entry]) => [id, entry.translation || entry.message]),
    );
    return { code: createCompiledCatalog('en', messages, { namespace: 'cjs' }).source };
  },
};
