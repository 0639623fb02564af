const mobileConfig = require('@plimsoll/mobile/metro.config.cjs');

// A debug build asks Metro for `index`, which is then this folder's.
module.exports = { ...mobileConfig, projectRoot: __dirname };
