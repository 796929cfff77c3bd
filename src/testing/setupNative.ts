import { configure } from "@testing-library/react-native";
import { timeoutManager } from "@tanstack/react-query";
import "react-native-gesture-handler/jestSetup";

// Each mock replaces a library's native half, which Jest cannot load.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-video", () => jest.requireActual("./expoVideoMock"));

// The live connection never opens in these tests.
globalThis.WebSocket = class {
  static OPEN = 1;
} as unknown as typeof WebSocket;

// Query's cache timers would otherwise keep the test process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delay) =>
    (setInterval(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

// The first render of a test file includes transpiling every screen that it opens.
configure({ asyncUtilTimeout: 30_000 });
jest.setTimeout(120_000);
