const { getDefaultConfig } = require('expo/metro-config');
const { guardRelease } = require('./config/guardRelease');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const resolution = context.resolveRequest(context, moduleName, platform);
  if (platform !== 'web' && !context.dev) guardRelease(resolution.filePath, process.env);
  return resolution;
};

module.exports = config;
