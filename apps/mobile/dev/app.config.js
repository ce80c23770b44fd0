const { expo } = require('../app.json');

module.exports = { ...expo, plugins: [], experiments: { ...expo.experiments, typedRoutes: false } };
