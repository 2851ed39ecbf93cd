const rootConfig = require('../app.config');

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  // Native projects are generated from the root only, so plugins and their images do not apply.
  android: { package: rootConfig.android.package },
  plugins: [],
};
