const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

/** Adds the CanvasKit global that Skia's Jest set-up builds its API on. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
