const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's own configuration, with the ids that match a crash report to its source map.
module.exports = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  injectReleaseForWeb: false,
  enableSourceContextInDevelopment: false,
});
