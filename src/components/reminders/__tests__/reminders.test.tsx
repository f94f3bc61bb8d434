import { act, screen } from "@testing-library/react-native";

import type { NotificationPermission } from "@/platform/reminderScheduler";
import { RESCHEDULE_DELAY_MS } from "@/services/reminderService";
import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { advanceApp, launchApp, openTab, press, renderApp, typeText } from "@test/renderApp";
import { addWords, advanceDays, openSession } from "@test/session";

const OFFER_TEXT = /Can Earword remind you/;
const DENIED_TEXT = /Notifications are off/;

/** Leaves the app closed, with "candid" due. */
async function seedDueWord(permission: NotificationPermission = "granted") {
  const adapters = createFakeAdapters();
  const scheduler = adapters.reminderScheduler;
  scheduler.permission = permission;
  const { services, sessionManager } = await openSession(adapters);
  const [wordId] = await addWords(services, "candid");
  await sessionManager.close();
  advanceDays(1);
  return { adapters, scheduler, wordId: wordId! };
}

async function renderWithDueWord(permission?: NotificationPermission) {
  const result = await seedDueWord(permission);
  await launchApp(result.adapters);
  return result;
}

describe("the permission", () => {
  test("acceptance check 12: with permission denied, Home shows the banner and the due words", async () => {
    await renderWithDueWord("denied");

    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText("Words due")).toBeOnTheScreen();
    expect(screen.getByText("candid")).toBeOnTheScreen();
  });

  test("the banner opens the system settings and clears once permission is granted", async () => {
    const { adapters, scheduler } = await renderWithDueWord("denied");

    await press("Open phone settings");
    act(() => adapters.appLifecycle.emit(false));
    scheduler.permission = "granted";
    act(() => adapters.appLifecycle.emit(true));
    await advanceApp();

    expect(scheduler.calls).toContain("openSystemSettings");
    expect(screen.queryByText(DENIED_TEXT)).toBeNull();
  });

  test("is offered only after the first word is saved, without a system dialog", async () => {
    const adapters = createFakeAdapters();
    adapters.reminderScheduler.permission = "requestable";
    await renderApp({ adapters });
    expect(screen.queryByText(OFFER_TEXT)).toBeNull();

    await typeText("Add a word", "candid");
    await press("Add");

    expect(screen.getByText(OFFER_TEXT)).toBeOnTheScreen();
    expect(adapters.reminderScheduler.calls).not.toContain("requestPermission");
  });

  test("accepting the offer schedules the reminders", async () => {
    const { scheduler } = await renderWithDueWord("requestable");

    await press("Remind me");
    await advanceApp(RESCHEDULE_DELAY_MS);

    expect(screen.queryByText(OFFER_TEXT)).toBeNull();
    expect(scheduler.pendingNotifications[0]?.wordText).toBe("candid");
  });

  test("a first refusal on Android, which stays requestable, shows the banner", async () => {
    const { scheduler } = await renderWithDueWord("requestable");
    scheduler.dialogResult = "requestable";

    await press("Remind me");

    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  });

  test("a declined offer leaves Home and stays available in Settings", async () => {
    const { scheduler } = await renderWithDueWord("requestable");

    await press("No, thanks");
    expect(screen.queryByText(OFFER_TEXT)).toBeNull();
    await press("Settings");
    await press(/Turn on notifications/);

    expect(scheduler.permission).toBe("granted");
  });
});

describe("a tapped reminder", () => {
  test("opens its Review card from a cold start", async () => {
    const { adapters, scheduler, wordId } = await seedDueWord();
    scheduler.tapNotification(wordId);

    await launchApp(adapters);
    await advanceApp();

    expect(screen.getByText("1 of 1")).toBeOnTheScreen();
    expect(screen.getByText("candid")).toBeOnTheScreen();
  });

  test("closes a sheet that would cover its Review card", async () => {
    const { scheduler, wordId } = await renderWithDueWord();
    await openTab("Words");
    await press("Add words");

    scheduler.tapNotification(wordId);
    await advanceApp();

    expect(screen.queryByLabelText("Words or phrases", { includeHiddenElements: true })).toBeNull();
  });

  test("replaces a finished round of the same word", async () => {
    const { scheduler, wordId } = await renderWithDueWord();
    scheduler.tapNotification(wordId);
    await advanceApp();
    await press("Show meaning");
    await press(/Forgot/);

    scheduler.tapNotification(wordId);
    await advanceApp();
    expect(screen.getByText("1 of 1")).toBeOnTheScreen();
    await press("Close");

    expect(screen.getByText("Words due")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("changing the window moves the reminders", async () => {
    const { scheduler } = await renderWithDueWord();
    await press("Settings");

    await press("Start reminders later");
    await press("End reminders later");
    await advanceApp(RESCHEDULE_DELAY_MS);

    expect(screen.getByText("Up to 3 reminders a day, from 9:30 until 20:30.")).toBeOnTheScreen();
    expect(scheduler.pendingNotifications[0]?.fireAt).toEqual(new Date("2027-01-12T14:30"));
  });

  test.each([
    { limit: 1, buttonName: "Fewer reminders", expectedText: "Off" },
    { limit: 9, buttonName: "More reminders", expectedText: "10" },
  ])("the daily limit stops at $expectedText", async ({ limit, buttonName, expectedText }) => {
    await renderApp({ seed: ({ settings }) => settings.update({ maxRemindersPerDay: limit }) });
    await press("Settings");

    await press(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
  });
});
