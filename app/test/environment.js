const Environment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace fetch with a stub. Tests talk to a real server, so Node's is passed in. */
module.exports = class extends Environment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, AbortController };
  }
};
