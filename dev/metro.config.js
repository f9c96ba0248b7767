const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../metro.config');

const PAGE_PATH = path.join(__dirname, 'index.html');

// The renderer is the only mapping. dev/index.js passes every stand-in to App.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

const enhanceMiddleware = metroMiddleware => (request, response, next) => {
  const [pathname] = request.url.split('?');
  if (pathname !== '/') {
    return metroMiddleware(request, response, next);
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(fs.readFileSync(PAGE_PATH));
};

module.exports = mergeConfig(appConfig, {
  resolver: {
    assetExts: [...appConfig.resolver.assetExts, 'wasm'],
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  server: {enhanceMiddleware},
  transformer: {assetRegistryPath: 'react-native-web/asset-registry'},
});
