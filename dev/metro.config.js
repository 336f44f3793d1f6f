/** The root Metro configuration, extended to serve the browser preview beside the phone bundles. */
const path = require('node:path');
const express = require('express');
const rootConfig = require('../metro.config');

function resolveRequest(context, moduleName, platform) {
  const webOptions = {
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  return context.resolveRequest(
    platform === 'web' ? { ...context, ...webOptions } : context,
    moduleName,
    platform,
  );
}

// Every page address gets the preview, because the address holds the current screen.
function servePreviewPage(request, response, next) {
  if (request.headers.accept?.startsWith('text/html')) {
    response.sendFile('preview.html', { root: __dirname });
  } else {
    next();
  }
}

function enhanceMiddleware(metroMiddleware) {
  return express()
    .use('/fonts', express.static(path.join(__dirname, '../src/assets/fonts')))
    .use(servePreviewPage)
    .use(metroMiddleware);
}

module.exports = {
  ...rootConfig,
  resolver: {
    ...rootConfig.resolver,
    platforms: [...rootConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: { ...rootConfig.server, enhanceMiddleware },
};
