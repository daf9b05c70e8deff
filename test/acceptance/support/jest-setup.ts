import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// The first use of a React Native component compiles it, which takes long on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Cache expiry timers must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// Socket events and responses arrive at any time, as on a device, so React schedules its own updates.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React's development build captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 6;
