const { getDefaultConfig } = require('expo/metro-config');
const { guardRelease } = require('./config/guardRelease');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a screen costs nothing until it is opened.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...request) => {
  const options = await getTransformOptions(...request);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const resolution = context.resolveRequest(context, moduleName, platform);
  if (platform !== 'web' && !context.dev) guardRelease(resolution.filePath, process.env);
  return resolution;
};

module.exports = config;
