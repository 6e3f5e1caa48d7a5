const { getDefaultConfig } = require("expo/metro-config");
const { forwardToApi, isApiPath } = require("./forwarding");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  isApiPath(request.url) ? forwardToApi(request, response) : metro(request, response, next);

module.exports = config;
