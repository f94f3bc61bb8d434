import { toLocalDate } from "@/domain/localDate";
import { toLocalTime } from "@/domain/reminderWindow";
import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { addWords, advanceTime, getServices, openSession } from "@test/session";
import { restoreTimeZone, setTimeZone } from "@test/timeZone";

import { RESCHEDULE_DELAY_MS } from "../reminderService";

const DUE_DATE = "2027-01-12";
const WORD_TEXTS = ["blunt", "candid", "leverage", "resilient", "thrive"];

/** Saves the words on the day before DUE_DATE. */
async function openSessionWithWords(texts = WORD_TEXTS, adapters = createFakeAdapters()) {
  const session = await openSession(adapters);
  const wordIds = await addWords(session.services, ...texts);
  await advanceTime(RESCHEDULE_DELAY_MS);
  const scheduler = adapters.reminderScheduler;
  return {
    ...session,
    scheduler,
    wordId: wordIds[0]!,
    async reopenAt(localTime: string) {
      adapters.appLifecycle.emit(false);
      await advanceTime(0);
      jest.setSystemTime(new Date(`${DUE_DATE}T${localTime}`));
      adapters.appLifecycle.emit(true);
      await advanceTime(0);
    },
    getPendingTimes: () =>
      scheduler.pendingNotifications
        .filter(({ fireAt }) => toLocalDate(fireAt) === DUE_DATE)
        .map(({ fireAt }) => toLocalTime(fireAt)),
  };
}

function createIphoneAdapters() {
  const adapters = createFakeAdapters();
  adapters.reminderScheduler.supportsLiveActivity = true;
  return adapters;
}

afterEach(restoreTimeZone);

test("a new word is scheduled for the next day", async () => {
  const { scheduler, wordId } = await openSessionWithWords(["candid"]);

  expect(scheduler.pendingNotifications[0]).toEqual({
    wordId,
    wordText: "candid",
    fireAt: new Date(`${DUE_DATE}T10:40`),
  });
});

test("a word without a meaning gets no reminder", async () => {
  const { scheduler } = await openSessionWithWords(["resiliant"]);

  expect(scheduler.pendingNotifications).toEqual([]);
});

test("a review moves the word's reminders to its new due date", async () => {
  const { reopenAt, scheduler, services, wordId } = await openSessionWithWords(["candid"]);
  await reopenAt("09:30");

  await services.reviews.recordAnswer(wordId, "knew");
  await advanceTime(RESCHEDULE_DELAY_MS);

  expect(scheduler.pendingNotifications[0]?.fireAt).toEqual(new Date("2027-01-13T10:40"));
});

test("leaving the app reschedules without the delay", async () => {
  const { adapters, scheduler, services, wordId } = await openSessionWithWords(["candid"]);

  await services.words.deleteWord(wordId);
  adapters.appLifecycle.emit(false);
  await advanceTime(0);

  expect(scheduler.pendingNotifications).toEqual([]);
});

test("a write that leaves the plan unchanged schedules nothing", async () => {
  const { scheduler, services } = await openSessionWithWords();
  scheduler.calls.length = 0;

  await services.settings.update({ defaultSpeed: 1.5 });
  await advanceTime(RESCHEDULE_DELAY_MS);

  expect(scheduler.calls).toEqual([]);
});

test("a daily limit of 0 cancels the reminders", async () => {
  const { scheduler, services } = await openSessionWithWords();

  await services.settings.update({ maxRemindersPerDay: 0 });
  await advanceTime(RESCHEDULE_DELAY_MS);

  expect(scheduler.pendingNotifications).toEqual([]);
});

test("reminders delivered while the app was closed count against the daily limit", async () => {
  const { adapters, getPendingTimes, sessionManager } = await openSessionWithWords();
  await sessionManager.close();
  jest.setSystemTime(new Date(`${DUE_DATE}T15:00`));
  const { services } = await openSession(adapters);

  await services.settings.update({ reminderStart: "16:00" });
  await advanceTime(RESCHEDULE_DELAY_MS);

  expect(getPendingTimes()).toEqual(["16:30"]);
});

test("a word is not repeated on the same day", async () => {
  const { getPendingTimes, reopenAt } = await openSessionWithWords(["candid"]);

  await reopenAt("11:00");

  expect(getPendingTimes()).toEqual([]);
});

test("reopening after travel moves the reminders into the new time zone's window", async () => {
  setTimeZone("Europe/Berlin");
  jest.setSystemTime(new Date("2027-01-11T12:00"));
  const { getPendingTimes, reopenAt } = await openSessionWithWords();

  setTimeZone("Asia/Tokyo");
  await reopenAt("08:00");

  expect(getPendingTimes()).toEqual(["10:40", "14:00", "17:20"]);
});

test("reviewing a word dismisses only its notification", async () => {
  const { reopenAt, scheduler, services } = await openSessionWithWords();
  await reopenAt("15:00");
  const [reviewedWordId, otherWordId] = await scheduler.getPresentedWordIds();

  await services.reviews.recordAnswer(reviewedWordId!, "forgot");
  await advanceTime(RESCHEDULE_DELAY_MS);

  expect(await scheduler.getPresentedWordIds()).toEqual([otherWordId]);
});

test("granting the permission in the system settings schedules the reminders", async () => {
  const adapters = createFakeAdapters();
  adapters.reminderScheduler.permission = "denied";
  const { getPendingTimes, reopenAt, scheduler } = await openSessionWithWords(WORD_TEXTS, adapters);
  expect(scheduler.pendingNotifications).toEqual([]);

  scheduler.permission = "granted";
  await reopenAt("08:00");

  expect(getPendingTimes()).toHaveLength(3);
});

describe("at the end of a session", () => {
  test.each(["signOut", "signIn"] as const)(
    "%s with another login name leaves none of the learner's reminders",
    async (method) => {
      const session = await openSessionWithWords(WORD_TEXTS, createIphoneAdapters());
      const { adapters, reopenAt, scheduler, sessionManager } = session;
      await reopenAt("11:00");
      adapters.identityProvider.loginName = "other";

      await sessionManager[method]();
      await advanceTime(0);

      expect(scheduler).toMatchObject({
        pendingNotifications: [],
        presentedNotifications: [],
        liveActivity: null,
      });
    },
  );

  test("a tap on the previous learner's reminder is ignored", async () => {
    const { adapters, scheduler, sessionManager, wordId } = await openSessionWithWords(["candid"]);
    adapters.identityProvider.loginName = "other";
    await sessionManager.signIn();
    const services = getServices(sessionManager);
    await addWords(services, "candid");

    scheduler.tapNotification(wordId);
    await advanceTime(0);

    expect(services.reminders.store.getState().tappedWordId).toBeNull();
  });
});

describe("the Live Activity", () => {
  test("shows the due word until the end of the window", async () => {
    const { reopenAt, scheduler } = await openSessionWithWords(["candid"], createIphoneAdapters());

    await reopenAt("09:30");

    expect(scheduler.liveActivity).toMatchObject({
      wordText: "candid",
      expiresAt: new Date(`${DUE_DATE}T20:00`),
    });
  });

  test("stays when the app moves to the background", async () => {
    const adapters = createIphoneAdapters();
    const { reopenAt, scheduler } = await openSessionWithWords(["candid"], adapters);
    await reopenAt("09:30");

    adapters.appLifecycle.emit(false);
    await advanceTime(0);

    expect(scheduler.liveActivity?.wordText).toBe("candid");
  });

  test("moves to the next due word after a review", async () => {
    const session = await openSessionWithWords(["blunt", "candid"], createIphoneAdapters());
    const { reopenAt, scheduler, services } = session;
    await reopenAt("09:30");
    const { wordId, wordText } = scheduler.liveActivity!;

    await services.reviews.recordAnswer(wordId, "knew");
    await advanceTime(RESCHEDULE_DELAY_MS);

    expect(scheduler.liveActivity?.wordText).toBe(wordText === "blunt" ? "candid" : "blunt");
  });

  test("ends when the app opens outside the window", async () => {
    const { reopenAt, scheduler } = await openSessionWithWords(["candid"], createIphoneAdapters());
    await reopenAt("09:30");

    await reopenAt("20:00");

    expect(scheduler.liveActivity).toBeNull();
  });

  test("never starts on an unsupported device", async () => {
    const { reopenAt, scheduler } = await openSessionWithWords(["candid"]);

    await reopenAt("09:30");

    expect(scheduler.liveActivity).toBeNull();
  });
});
