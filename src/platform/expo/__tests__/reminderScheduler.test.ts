import { runInNewContext } from "node:vm";

import * as Notifications from "expo-notifications";
import { createLiveActivity } from "expo-widgets";
import { Platform } from "react-native";

import { dueWordActivity } from "../dueWordActivity";
import { createReminderScheduler } from "../reminderScheduler";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  DEFAULT_ACTION_IDENTIFIER: "default",
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler() {},
}));
jest.mock("expo-widgets", () => ({ createLiveActivity: jest.fn(() => ({ start: jest.fn() })) }));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

const FIRE_AT = new Date(2027, 0, 12, 10, 40);
const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const layoutSource = jest.mocked(createLiveActivity).mock.calls[0]![1] as unknown as string;
const scheduler = createReminderScheduler();

function buildNotification(identifier: string, data?: object) {
  return { request: { identifier, content: { data } } };
}

/** Runs the layout as the widget extension does: alone, with @expo/ui's exports as globals. */
function renderLayout(environment: object) {
  const createNode = (type: string, props: object) => ({ type, props });
  const componentNames = ["HStack", "Image", "Spacer", "Text", "VStack"];
  const modifierNames = ["font", "foregroundStyle", "frame", "lineLimit", "minimumScaleFactor"];
  const render = runInNewContext(`(${layoutSource})`, {
    ...Object.fromEntries(componentNames.map((name) => [name, name])),
    ...Object.fromEntries([...modifierNames, "padding"].map((name) => [name, () => name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return render({ wordText: "candid" }, environment);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  {
    os: "ios",
    expectedTrigger: { type: "calendar", year: 2027, month: 1, day: 12, hour: 10, minute: 40 },
  },
  { os: "android", expectedTrigger: { type: "date", date: FIRE_AT, channelId: "reminders" } },
] as const)("$os uses a $expectedTrigger.type trigger", async ({ os, expectedTrigger }) => {
  jest.replaceProperty(Platform, "OS", os);

  await scheduler.schedule("id-1", FIRE_AT, "notification", { wordText: "candid" });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ title: "candid", data: { wordId: "id-1" } }),
    trigger: expectedTrigger,
  });
});

test.each([
  { status: "granted", canAskAgain: true, importance: "DEFAULT", expected: "granted" },
  { status: "granted", canAskAgain: true, importance: "NONE", expected: "denied" },
  { status: "denied", canAskAgain: true, importance: "DEFAULT", expected: "requestable" },
  { status: "denied", canAskAgain: false, importance: "DEFAULT", expected: "denied" },
] as const)(
  "Android status $status, canAskAgain $canAskAgain and importance $importance is $expected",
  async ({ status, canAskAgain, importance, expected }) => {
    jest.replaceProperty(Platform, "OS", "android");
    notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance[importance],
    });

    expect(await scheduler.getPermission()).toBe(expected);
  },
);

test("dismissing leaves other words and the media controls", async () => {
  notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification("first", { wordId: "id-1" }),
    buildNotification("second", { wordId: "id-2" }),
    buildNotification("media"),
  ]);

  await scheduler.dismissNotifications(["id-2"]);

  expect(notifications.dismissNotificationAsync.mock.calls).toEqual([["second"]]);
});

test("the tap that launched the app is reported once", () => {
  const notification = buildNotification("first", { wordId: "id-1" });
  const { clearLastNotificationResponse, getLastNotificationResponse } = notifications;
  getLastNotificationResponse.mockReturnValue({ actionIdentifier: "default", notification });
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());
  const tappedWordIds: string[] = [];

  scheduler.subscribeToTaps((wordId) => tappedWordIds.push(wordId));
  scheduler.subscribeToTaps((wordId) => tappedWordIds.push(wordId));

  expect(tappedWordIds).toEqual(["id-1"]);
});

describe("the Live Activity", () => {
  const content = { wordText: "candid", expiresAt: new Date(2027, 0, 12, 20) };

  test("links to the Review card and turns stale at the end of the window", async () => {
    await scheduler.schedule("id-1", FIRE_AT, "live_activity", content);

    expect(dueWordActivity.start).toHaveBeenCalledWith(
      expect.objectContaining({ wordText: "candid" }),
      "earword://review?wordIds=id-1",
      content.expiresAt,
    );
  });

  test("is skipped when the learner has turned Live Activities off", async () => {
    jest.mocked(dueWordActivity.start).mockImplementationOnce(() => {
      throw Object.assign(new Error(), { code: "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED" });
    });

    const result = scheduler.schedule("id-1", FIRE_AT, "live_activity", content);

    await expect(result).resolves.toBeUndefined();
  });

  test.each(["banner", "compactTrailing", "expandedBottom"])("shows the word in %s", (region) => {
    expect(JSON.stringify(renderLayout({})[region])).toContain("candid");
  });

  test("hides the word once it is stale", () => {
    expect(JSON.stringify(renderLayout({ isStale: true }))).not.toContain("candid");
  });
});
