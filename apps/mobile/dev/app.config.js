const { resolve } = require('node:path');

const { expo } = require('../app.json');

const inApp = (path) => resolve(__dirname, '..', path);

module.exports = {
  ...expo,
  icon: inApp(expo.icon),
  web: { ...expo.web, favicon: inApp(expo.web.favicon) },
  plugins: [],
  experiments: { ...expo.experiments, typedRoutes: false },
};
