const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const withAppStyles = require('./config/withAppStyles');

module.exports = withAppStyles(getSentryExpoConfig(__dirname, { includeWebReplay: false }));
