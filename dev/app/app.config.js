const { expo } = require('../../mobile/app.json');

module.exports = {
  ...expo,
  name: 'Ambo Dev',
  icon: '../../mobile/assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: 'app.ambo.dev' },
  android: { package: 'app.ambo.dev' },
  web: { output: 'single' },
};
