const Environment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace the network with stubs. Tests talk to a real server, so Node's is passed in. */
module.exports = class extends Environment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, AbortController, WebSocket };
    // Hermes has none of these. Each test file has an Intl of its own.
    const lacking = ['PluralRules', 'RelativeTimeFormat', 'Locale', 'ListFormat', 'DisplayNames', 'Segmenter'];
    for (const name of [...lacking, 'DurationFormat', 'supportedValuesOf']) delete this.global.Intl[name];
  }
};
