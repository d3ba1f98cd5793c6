const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Europe/London';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Gives tests a global `setTimeZone`, and restores the default after each test. A test cannot set
 * `TZ` itself, because Jest hands it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
