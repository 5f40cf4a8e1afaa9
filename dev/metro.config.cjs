module.exports = require('@demilune/app/metroConfigFor.cjs')(__dirname);
