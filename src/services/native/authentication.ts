import ReactNativeBiometrics from 'react-native-biometrics';
import {
  BIOMETRY_TYPE,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
} from 'react-native-keychain';

import type { Authentication } from '../authentication';
import { classifyPromptError } from './promptError';

const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const authentication: Authentication = {
  async getMethod() {
    if (!(await isPasscodeAuthAvailable())) {
      return 'none';
    }
    switch (await getSupportedBiometryType()) {
      case null:
        return 'passcode';
      case BIOMETRY_TYPE.FACE_ID:
        return 'faceId';
      case BIOMETRY_TYPE.TOUCH_ID:
        return 'touchId';
      default:
        return 'biometrics';
    }
  },

  async authenticate(promptMessage) {
    try {
      const { success } = await biometrics.simplePrompt({ promptMessage });
      return success ? 'success' : 'cancelled';
    } catch (error) {
      return classifyPromptError(error);
    }
  },
};
