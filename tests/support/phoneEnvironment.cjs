const { TestEnvironment } = require('jest-environment-node');
const XMLHttpRequest = require('xhr2');

/** React Native's environment with a real network, so that the Firebase SDK runs unmocked. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  timers = new Set();

  async setup() {
    await super.setup();
    // The presets replace these globals with stubs; `setupPhone.ts` puts them back.
    this.global.nodeNetwork = { fetch, Headers, Request, Response, XMLHttpRequest };
    for (const name of ['setTimeout', 'setInterval']) {
      const schedule = this.global[name];
      this.global[name] = (...parameters) => {
        const timer = schedule(...parameters);
        this.timers.add(timer);
        return timer;
      };
    }
  }

  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
