const { resolve } = require('node:path');

const { expo } = require('../app.json');

const resolveAppPath = (path) => resolve(__dirname, '..', path);

module.exports = {
  ...expo,
  icon: resolveAppPath(expo.icon),
  web: { ...expo.web, favicon: resolveAppPath(expo.web.favicon) },
  plugins: expo.plugins.filter(([name]) => name === 'expo-router'),
  experiments: { ...expo.experiments, typedRoutes: false },
};
