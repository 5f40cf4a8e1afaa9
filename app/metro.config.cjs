module.exports = require('./metroConfigFor.cjs')(__dirname);
