const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// The web app serves its own copy of the QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
