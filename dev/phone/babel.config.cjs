module.exports = require('@plimsoll/mobile/babel.config.cjs');
