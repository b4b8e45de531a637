const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match crash reports to source maps.
module.exports = getSentryExpoConfig(__dirname, {
  // These two parts of Sentry work only in a browser.
  includeWebReplay: false,
  includeWebFeedback: false,
});
