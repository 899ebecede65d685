const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.RANGESEAL_API_URL ?? '';

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the address, so a module that was cached with another address is stale.
  cacheVersion: `api-url:${apiUrl}`,
  resolver: {
    blockList: [/[/\\]\.venv[/\\]/, /[/\\]\.dev-data[/\\]/].concat(
      defaultConfig.resolver.blockList,
    ),
  },
  transformer: {
    // Metro calls this once for each bundle, also when every module is cached.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !(URL.canParse(apiUrl) && apiUrl.startsWith('https://'))) {
        throw new Error(
          `A release bundle requires RANGESEAL_API_URL to be an https:// URL; it is "${apiUrl}".`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
