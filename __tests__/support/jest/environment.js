const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    // Skia's Jest set-up builds its API on this global.
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;

    this.global.setTimeout = (...parameters) => {
      const timeout = setTimeout(...parameters);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  /** Long timeouts, such as React Query's cache expiry, would keep Jest alive. */
  async teardown() {
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
