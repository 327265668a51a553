const { mergeConfig } = require('@react-native/metro-config');

const baseConfig = require('../../metro.config');

// A debug build always requests /index.bundle. This serves it from the entry
// point in this directory, and resolves every import as usual.
module.exports = mergeConfig(baseConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/^(\w+:\/\/[^/]+)?\/index\./, '$1/dev/phone/index.'),
  },
});
