const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

// A test sees only a copy of `process.env`, so the zone has to be switched from out here.
module.exports = class ZonedEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessZone = (zone) => {
      process.env.TZ = zone;
    };
    process.env.TZ = 'UTC';
  }

  // Every test starts in UTC, whatever the machine's zone and the test before it.
  handleTestEvent({name}) {
    if (name === 'test_done') {
      process.env.TZ = 'UTC';
    }
  }
};
