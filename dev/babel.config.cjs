module.exports = require('@demilune/app/babel.config.cjs');
