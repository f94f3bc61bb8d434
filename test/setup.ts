import "react-native-gesture-handler/jestSetup";

import { closeSessions } from "./session";

jest.mock("@gorhom/bottom-sheet", () => require("./doubles/bottomSheet"));
jest.mock("@shopify/react-native-skia", () => require("./doubles/skia"));
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => require("./doubles/swipeable"));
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

beforeEach(() => {
  // A Monday at noon in the local time zone.
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12), doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(closeSessions);
