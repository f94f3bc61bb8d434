import * as fc from "fast-check";

import { addLocalDays } from "../localDate";
import {
  applyReviewEvent,
  createSchedule,
  replayReviewEvents,
  type ReviewEvent,
  type Schedule,
} from "../schedule";

const TODAY = "2027-03-10";

function buildSchedule(fields: Partial<Schedule>): Schedule {
  return { ...createSchedule("2027-01-01"), stage: "learning", dueDate: TODAY, ...fields };
}

function apply(type: ReviewEvent["type"], fields: Partial<Schedule> = {}) {
  return applyReviewEvent(buildSchedule(fields), { type, atMs: 1, localDate: TODAY });
}

test("a new word is due the next day", () => {
  expect(createSchedule("2027-12-31").dueDate).toBe("2028-01-01");
});

test.each([
  { reps: 0, intervalDays: 0, ease: 2.5, expectedIntervalDays: 1 },
  { reps: 1, intervalDays: 1, ease: 2.6, expectedIntervalDays: 3 },
  { reps: 2, intervalDays: 3, ease: 2.7, expectedIntervalDays: 8 },
  { reps: 2, intervalDays: 3, ease: 2.5, expectedIntervalDays: 8 },
  { reps: 3, intervalDays: 14, ease: 2.5, expectedIntervalDays: 35 },
  { reps: 4, intervalDays: 25, ease: 2.3, expectedIntervalDays: 58 },
])(
  "Knew it at reps $reps, interval $intervalDays and ease $ease gives $expectedIntervalDays days",
  ({ expectedIntervalDays, ...fields }) => {
    expect(apply("knew", fields)).toMatchObject({
      reps: fields.reps + 1,
      intervalDays: expectedIntervalDays,
      dueDate: addLocalDays(TODAY, expectedIntervalDays),
    });
  },
);

test.each([
  ["knew", 2.5, 2.6],
  ["knew", 3, 3],
  ["forgot", 2.5, 2.3],
  ["forgot", 1.4, 1.3],
] as const)("%s changes ease from %d to %d", (type, ease, expectedEase) => {
  expect(apply(type, { ease }).ease).toBe(expectedEase);
});

test.each([
  ["knew", { stage: "new" }, "learning"],
  ["forgot", { stage: "new" }, "learning"],
  ["listened", { stage: "new" }, "learning"],
  ["knew", { reps: 3, intervalDays: 7, ease: 3 }, "learned"],
  ["knew", { reps: 3, intervalDays: 8, ease: 2.5 }, "learning"],
  ["knew", { reps: 2, intervalDays: 14 }, "learning"],
  ["forgot", { stage: "learned", reps: 5, intervalDays: 40 }, "learning"],
  ["reset", { stage: "learned" }, "new"],
] as const)("%s on %j gives the stage %s", (type, fields, expectedStage) => {
  expect(apply(type, fields).stage).toBe(expectedStage);
});

test("Forgot counts a lapse and restarts the interval", () => {
  expect(apply("forgot", { reps: 3, intervalDays: 8, lapses: 1 })).toMatchObject({
    reps: 0,
    lapses: 2,
    intervalDays: 1,
    dueDate: "2027-03-11",
  });
});

test("Knew it on a learning word that is not due changes nothing", () => {
  const fields = { reps: 2, intervalDays: 3, dueDate: "2027-03-11" };

  expect(apply("knew", fields)).toEqual(buildSchedule(fields));
});

test("Listened leaves a learning word's schedule unchanged", () => {
  expect(apply("listened", { reps: 2 })).toEqual(buildSchedule({ reps: 2 }));
});

test("a reset restores the default values", () => {
  expect(apply("reset", { reps: 4, lapses: 2, ease: 1.9 })).toEqual(createSchedule(TODAY));
});

describe("for any history", () => {
  const historyArbitrary = fc
    .array(
      fc.record({
        type: fc.constantFrom("knew", "knew", "knew", "forgot", "listened", "reset"),
        gapDays: fc.nat(40),
      }),
      { minLength: 1, maxLength: 30 },
    )
    .map((steps) => {
      let localDate = TODAY;
      return steps.map(({ type, gapDays }, index): ReviewEvent => {
        localDate = addLocalDays(localDate, gapDays);
        const id = String(index).padStart(2, "0");
        return {
          id,
          wordId: "word",
          type,
          localDate,
          atMs: Date.parse(localDate),
          targetEventId: null,
        };
      });
    });

  function checkProperty(assertProperty: (events: ReviewEvent[]) => void) {
    fc.assert(fc.property(historyArbitrary, assertProperty), { seed: 1, numRuns: 300 });
  }

  test("ease stays between 1.3 and 3", () => {
    checkProperty((events) => {
      const { ease } = replayReviewEvents(TODAY, events);
      expect(ease >= 1.3 && ease <= 3).toBe(true);
    });
  });

  test("a word is learned exactly when reps and interval reach their thresholds", () => {
    checkProperty((events) => {
      const { stage, reps, intervalDays } = replayReviewEvents(TODAY, events);
      expect(stage === "learned").toBe(reps >= 4 && intervalDays >= 21);
    });
  });

  test("the order in which events arrive does not matter", () => {
    checkProperty((events) => {
      expect(replayReviewEvents(TODAY, [...events].reverse())).toEqual(
        replayReviewEvents(TODAY, events),
      );
    });
  });

  test("an undo gives the schedule from before its target", () => {
    checkProperty((events) => {
      const target = events.at(-1)!;
      const undo: ReviewEvent = { ...target, id: "undo", type: "undo", targetEventId: target.id };
      expect(replayReviewEvents(TODAY, [...events, undo])).toEqual(
        replayReviewEvents(TODAY, events.slice(0, -1)),
      );
    });
  });

  test("answers on one day never reach the learned stage", () => {
    checkProperty((events) => {
      const sameDayEvents = events.map((event) => ({ ...event, localDate: TODAY }));
      expect(replayReviewEvents(TODAY, sameDayEvents).learnedDates).toEqual([]);
    });
  });
});
