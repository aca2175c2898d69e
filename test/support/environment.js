const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Adds `setTimeZone`. A test's own `process.env` is a copy, so it cannot move the real clock. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
