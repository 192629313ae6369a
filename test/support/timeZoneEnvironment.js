const { TestEnvironment } = require("jest-environment-node");

/** Exposes `setTimeZone`. Inside Jest's sandbox, assigning process.env.TZ has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === "setup" || name === "test_done") process.env.TZ = "UTC";
  }
};
