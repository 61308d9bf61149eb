const { readdirSync } = require('node:fs');
const { basename, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build names a folder of fonts cut down to what the app uses. Each replaces the import of its name.
const trimmedDir = process.env.TRIMMED_FONTS_DIR;
if (trimmedDir) {
  const trimmed = new Set(readdirSync(trimmedDir));
  config.resolver.resolveRequest = (context, request, platform) => {
    const name = basename(request);
    return context.resolveRequest(context, trimmed.has(name) ? join(trimmedDir, name) : request, platform);
  };
}

module.exports = config;
