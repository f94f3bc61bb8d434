import "react-native-gesture-handler/jestSetup";

import { closeSessions } from "./session";

jest.mock("@gorhom/bottom-sheet", () => require("./doubles/bottomSheet"));
jest.mock("@shopify/react-native-skia", () => require("./doubles/skia"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});
// With Node's Buffer present, the library assumes that Expo's UTF-8-only TextDecoder is Node's.
// Without it, the library selects the same code as on Hermes.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});

beforeEach(() => {
  // A Monday at noon in the local time zone.
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12), doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(closeSessions);
