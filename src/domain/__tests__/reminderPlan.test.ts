import * as fc from "fast-check";

import { restoreTimeZone, setTimeZone } from "@test/timeZone";

import { addLocalDays, toLocalDate } from "../localDate";
import { planLiveActivity, planNotifications, type ReminderPlanInput } from "../reminderPlan";
import { addLocalMinutes, type ReminderSettings, toLocalTime } from "../reminderWindow";
import { createSchedule } from "../schedule";

const PROPERTY_OPTIONS = { seed: 6, numRuns: 150 };
const HOUR_MS = 3_600_000;
const DEFAULT_SETTINGS = { reminderStart: "09:00", reminderEnd: "20:00", maxRemindersPerDay: 3 };
const TIME_ZONES = [
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Europe/Berlin",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
/** Each is a day or two before a daylight saving change in one of TIME_ZONES. */
const START_DATES = ["2027-03-13", "2027-03-27", "2027-04-02", "2027-09-04", "2027-10-30"];

function buildWord(id: string, dueDate: string, definition: string | null = "a meaning") {
  return { id, text: id, definition, schedule: { ...createSchedule(dueDate), dueDate } };
}

function buildInput(now: string, settings: Partial<ReminderSettings> = {}): ReminderPlanInput {
  return {
    now: new Date(now),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    words: ["a", "b", "c", "d"].map((id) => buildWord(id, "2027-01-01")),
    deliveredReminders: [],
  };
}

function getPlannedTimes(input: ReminderPlanInput, localDate: string) {
  return planNotifications(input)
    .filter((reminder) => reminder.localDate === localDate)
    .map((reminder) => toLocalTime(reminder.fireAt));
}

function isInsideWindow(instant: Date, { reminderStart, reminderEnd }: ReminderSettings) {
  const time = toLocalTime(instant);
  return reminderStart < reminderEnd
    ? time >= reminderStart && time < reminderEnd
    : time >= reminderStart || time < reminderEnd;
}

function getMaxDailyCount(reminders: { localDate: string }[]) {
  const dates = reminders.map((reminder) => reminder.localDate);
  return Math.max(0, ...dates.map((date) => dates.filter((other) => other === date).length));
}

const timeArbitrary = fc.nat(1439).map((minuteCount) => addLocalMinutes("00:00", minuteCount));
const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  startDate: fc.constantFrom(...START_DATES),
  elapsedMs: fc.nat(72 * HOUR_MS),
  settings: fc.record({
    reminderStart: timeArbitrary,
    reminderEnd: timeArbitrary,
    maxRemindersPerDay: fc.nat(10),
  }),
  words: fc.array(
    fc.record({ dueInDays: fc.integer({ min: -9, max: 9 }), hasDefinition: fc.boolean() }),
    { maxLength: 30, size: "max" },
  ),
});

function assertProperty<Extra>(
  check: (input: ReminderPlanInput, extra: Extra) => void,
  extraArbitrary = fc.constant(null) as fc.Arbitrary<Extra>,
) {
  const property = fc.property(scenarioArbitrary, extraArbitrary, (scenario, extra) => {
    setTimeZone(scenario.timeZone);
    const words = [...scenario.words]
      .sort((left, right) => left.dueInDays - right.dueInDays)
      .map(({ dueInDays, hasDefinition }, index) =>
        buildWord(
          `word-${index}`,
          addLocalDays(scenario.startDate, dueInDays),
          hasDefinition ? "a meaning" : null,
        ),
      );
    const now = new Date(Date.parse(scenario.startDate) + scenario.elapsedMs);
    check({ now, settings: scenario.settings, words, deliveredReminders: [] }, extra);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

afterEach(restoreTimeZone);

describe("planNotifications", () => {
  test("spreads the default three reminders across the window", () => {
    const times = getPlannedTimes(buildInput("2027-01-11T08:00"), "2027-01-11");

    expect(times).toEqual(["10:40", "14:00", "17:20"]);
  });

  test("uses both sides of midnight for a window that crosses it", () => {
    const input = buildInput("2027-01-11T08:00", { reminderStart: "22:00", reminderEnd: "02:00" });

    expect(getPlannedTimes(input, "2027-01-12")).toEqual(["00:30", "22:30", "23:30"]);
  });

  test("keeps the wall-clock times across the start of daylight saving", () => {
    setTimeZone("America/New_York");
    const input = buildInput("2027-03-13T08:00", { maxRemindersPerDay: 1 });

    const instants = planNotifications(input).map((reminder) => reminder.fireAt.toISOString());

    expect(instants.slice(0, 2)).toEqual(["2027-03-13T19:00:00.000Z", "2027-03-14T18:00:00.000Z"]);
  });

  test("omits a time that daylight saving skips", () => {
    setTimeZone("America/New_York");
    const input = buildInput("2027-03-13T08:00", { reminderStart: "02:00", reminderEnd: "03:00" });

    expect(getPlannedTimes(input, "2027-03-14")).toEqual([]);
  });

  test("plans 14 days from the first due date, however distant", () => {
    const input = { ...buildInput("2027-01-11T08:00"), words: [buildWord("a", "2027-03-01")] };

    const dates = planNotifications(input).map((reminder) => reminder.localDate);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, "2027-03-01", "2027-03-14"]);
  });

  test("fills the iOS limit of 64 and stops there", () => {
    const input = buildInput("2027-01-11T08:00", { maxRemindersPerDay: 10 });
    input.words = [..."abcdefghij"].map((id) => buildWord(id, "2027-01-01"));

    expect(planNotifications(input)).toHaveLength(64);
  });

  test("every reminder is in the future and inside the window", () => {
    assertProperty((input) => {
      const invalidReminders = planNotifications(input).filter(
        ({ fireAt }) => fireAt <= input.now || !isInsideWindow(fireAt, input.settings),
      );
      expect(invalidReminders).toEqual([]);
    });
  });

  test("reminders are at distinct times in chronological order", () => {
    assertProperty((input) => {
      const timesMs = planNotifications(input).map((reminder) => reminder.fireAt.getTime());
      expect(timesMs).toEqual([...new Set(timesMs)].sort((left, right) => left - right));
    });
  });

  test("each day has the soonest due words that have a meaning", () => {
    assertProperty((input) => {
      const reminders = planNotifications(input);
      for (const localDate of new Set(reminders.map((reminder) => reminder.localDate))) {
        const wordIds = reminders
          .filter((reminder) => reminder.localDate === localDate)
          .map((reminder) => reminder.wordId);
        const expectedWordIds = input.words
          .filter((word) => word.definition !== null && word.schedule.dueDate <= localDate)
          .map((word) => word.id);
        expect(wordIds).toEqual(expectedWordIds.slice(0, wordIds.length));
      }
    });
  });

  test("no day exceeds the limit across reopenings, window changes and travel", () => {
    const reopeningArbitrary = fc.record({
      delayMs: fc.nat(9 * HOUR_MS),
      timeZone: fc.constantFrom(...TIME_ZONES),
      reminderStart: timeArbitrary,
    });
    assertProperty(
      (initialInput, reopenings) => {
        let input = initialInput;
        for (const { delayMs, timeZone, reminderStart } of reopenings) {
          const now = new Date(input.now.getTime() + delayMs);
          const firedReminders = planNotifications(input).filter(({ fireAt }) => fireAt <= now);
          const deliveredReminders = [...input.deliveredReminders, ...firedReminders];
          input = { ...input, now, deliveredReminders };
          input.settings = { ...input.settings, reminderStart };
          setTimeZone(timeZone);
        }
        const reminders = [...input.deliveredReminders, ...planNotifications(input)];
        expect(getMaxDailyCount(reminders)).toBeLessThanOrEqual(input.settings.maxRemindersPerDay);
      },
      fc.array(reopeningArbitrary, { maxLength: 6 }),
    );
  });
});

describe("planLiveActivity", () => {
  test("expires on the next day in a window that crosses midnight", () => {
    const input = buildInput("2027-01-11T23:00", { reminderStart: "22:00", reminderEnd: "02:00" });

    expect(planLiveActivity(input)?.expiresAt).toEqual(new Date("2027-01-12T02:00"));
  });

  test("shows only the soonest due word, inside the window, while reminders are on", () => {
    assertProperty((input) => {
      const { now, settings, words } = input;
      const dueWord = words.find(
        (word) => word.definition !== null && word.schedule.dueDate <= toLocalDate(now),
      );
      const isAllowed = settings.maxRemindersPerDay > 0 && isInsideWindow(now, settings);
      expect(planLiveActivity(input)?.wordId).toBe(isAllowed ? dueWord?.id : undefined);
    });
  });
});
