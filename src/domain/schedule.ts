import type { ReviewEventRecord } from "@/api/types";

import { addLocalDays, type LocalDate } from "./localDate";

const DEFAULT_EASE = 2.5;
const MIN_EASE = 1.3;
const MAX_EASE = 3;
const LEARNED_MIN_REPS = 4;
const LEARNED_MIN_INTERVAL_DAYS = 21;

export const STAGES = ["new", "learning", "learned"] as const;
export type Stage = (typeof STAGES)[number];
export type ReviewAnswer = "knew" | "forgot";

export interface ReviewEvent extends Omit<ReviewEventRecord, "at"> {
  atMs: number;
}

export interface Schedule {
  stage: Stage;
  intervalDays: number;
  ease: number;
  reps: number;
  lapses: number;
  dueDate: LocalDate;
  lastReviewedAtMs: number | null;
  /** Every date on which the word moved to the learned stage. */
  learnedDates: LocalDate[];
}

type ScheduleInput = Pick<ReviewEvent, "type" | "atMs" | "localDate">;

export function createSchedule(createdLocalDate: LocalDate): Schedule {
  return {
    stage: "new",
    intervalDays: 0,
    ease: DEFAULT_EASE,
    reps: 0,
    lapses: 0,
    dueDate: addLocalDays(createdLocalDate, 1),
    lastReviewedAtMs: null,
    learnedDates: [],
  };
}

export function isDue(schedule: Schedule, today: LocalDate): boolean {
  return schedule.dueDate <= today;
}

export function applyReviewEvent(schedule: Schedule, event: ScheduleInput): Schedule {
  switch (event.type) {
    case "knew":
      return applyKnew(schedule, event);
    case "forgot":
      return applyForgot(schedule, event);
    case "listened":
      return schedule.stage === "new" ? { ...schedule, stage: "learning" } : schedule;
    case "reset":
      return { ...createSchedule(event.localDate), learnedDates: schedule.learnedDates };
    case "undo":
      // An undo takes effect in replayReviewEvents, which leaves its target out.
      return schedule;
  }
}

/** Returns a word's events without undos and their targets, in the same order on every device. */
export function getEffectiveEvents(events: ReviewEvent[]): ReviewEvent[] {
  const undoneEventIds = new Set(events.map((event) => event.targetEventId));
  return events
    .filter((event) => event.type !== "undo" && !undoneEventIds.has(event.id))
    .sort((left, right) => left.atMs - right.atMs || (left.id < right.id ? -1 : 1));
}

export function replayReviewEvents(createdLocalDate: LocalDate, events: ReviewEvent[]): Schedule {
  return getEffectiveEvents(events).reduce(applyReviewEvent, createSchedule(createdLocalDate));
}

function applyKnew(schedule: Schedule, event: ScheduleInput): Schedule {
  const isPractice = schedule.stage !== "new" && !isDue(schedule, event.localDate);
  if (isPractice) return schedule;

  const reps = schedule.reps + 1;
  const intervalDays = computeIntervalDays(schedule, reps);
  const isLearned = reps >= LEARNED_MIN_REPS && intervalDays >= LEARNED_MIN_INTERVAL_DAYS;
  const becomesLearned = isLearned && schedule.stage !== "learned";
  return {
    ...schedule,
    stage: isLearned ? "learned" : "learning",
    reps,
    intervalDays,
    ease: adjustEase(schedule.ease, 0.1),
    dueDate: addLocalDays(event.localDate, intervalDays),
    lastReviewedAtMs: event.atMs,
    learnedDates: becomesLearned
      ? [...schedule.learnedDates, event.localDate]
      : schedule.learnedDates,
  };
}

function applyForgot(schedule: Schedule, event: ScheduleInput): Schedule {
  return {
    ...schedule,
    stage: "learning",
    reps: 0,
    lapses: schedule.lapses + 1,
    intervalDays: 1,
    ease: adjustEase(schedule.ease, -0.2),
    dueDate: addLocalDays(event.localDate, 1),
    lastReviewedAtMs: event.atMs,
  };
}

function computeIntervalDays(schedule: Schedule, reps: number): number {
  if (reps === 1) return 1;
  if (reps === 2) return 3;
  // Ease is multiplied as integer tenths: in floating point, 25 * 2.3 is below 57.5.
  return Math.round((schedule.intervalDays * Math.round(schedule.ease * 10)) / 10);
}

function adjustEase(ease: number, delta: number): number {
  return Math.min(MAX_EASE, Math.max(MIN_EASE, Math.round((ease + delta) * 10) / 10));
}
