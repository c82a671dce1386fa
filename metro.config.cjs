const { getDefaultConfig } = require('expo/metro-config');

// Settings are inlined into cached modules. Keying the cache on them keeps the emulators' address
// out of a later release build.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

module.exports = { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(settings.sort()) };
