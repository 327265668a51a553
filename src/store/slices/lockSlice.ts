import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const BACKGROUND_TIMEOUT_MS = 60_000;

interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** False until the first unlock of this process. */
  hasUnlocked: boolean;
  isPromptOpen: boolean;
  /** Monotonic time. Null while the app is in the foreground. */
  backgroundedAtMs: number | null;
}

const initialState: LockState = {
  isEnabled: true,
  isLocked: true,
  hasUnlocked: false,
  isPromptOpen: false,
  backgroundedAtMs: null,
};

/** Every numeric payload is a reading of the monotonic clock. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    setLockEnabled: (state, action: PayloadAction<boolean>) => {
      state.isEnabled = action.payload;
    },
    setPromptOpen: (state, action: PayloadAction<boolean>) => {
      state.isPromptOpen = action.payload;
    },
    unlockApp: (state, action: PayloadAction<number>) => {
      state.isLocked = false;
      state.hasUnlocked = true;
      // Android's passcode prompt can resolve while the app is in the
      // background. The timeout then starts at the unlock.
      if (state.backgroundedAtMs !== null) {
        state.backgroundedAtMs = action.payload;
      }
    },
    enterBackground: (state, action: PayloadAction<number>) => {
      state.backgroundedAtMs ??= action.payload;
    },
    enterForeground: (state, action: PayloadAction<number>) => {
      const elapsedMs =
        action.payload - (state.backgroundedAtMs ?? action.payload);
      if (state.isEnabled && elapsedMs > BACKGROUND_TIMEOUT_MS) {
        state.isLocked = true;
      }
      state.backgroundedAtMs = null;
    },
  },
});

export const {
  setLockEnabled,
  setPromptOpen,
  unlockApp,
  enterBackground,
  enterForeground,
} = lockSlice.actions;
