import * as fc from "fast-check";

import { NetworkError } from "@/api/errors";
import { getEffectiveEvents } from "@/domain/schedule";
import { getAllReviewEvents } from "@/storage/reviewEventRepository";
import { getWordRecords } from "@/storage/wordRepository";

import { type Account, LESSON_WORD_TEXTS } from "./account";
import type { Device } from "./device";

const DAY_MS = 86_400_000;
const INVALID_NOTE = "x".repeat(501);

// Few words, so that the devices often change the same one.
const text = fc.constantFrom(...LESSON_WORD_TEXTS.slice(1), "cliché", "put up with");
const optionalText = fc.option(fc.stringMatching(/^[a-z]{1,8}$/));

function buildArbitrary<Type extends string, Fields>(
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return fc.record<Fields>(fields).map((values) => ({ type, ...values }));
}

const localAction = fc.oneof(
  { weight: 3, arbitrary: buildArbitrary("addWord", { text, note: optionalText }) },
  {
    weight: 4,
    arbitrary: buildArbitrary("editWord", {
      text,
      fields: fc.record(
        {
          editedDefinition: optionalText,
          note: optionalText,
          senseIndex: fc.nat(2),
        },
        { requiredKeys: [] },
      ),
    }),
  },
  buildArbitrary("addWord", { text, note: fc.constant(INVALID_NOTE) }),
  buildArbitrary("editWord", { text, fields: fc.constant({ note: INVALID_NOTE }) }),
  { weight: 2, arbitrary: buildArbitrary("deleteWord", { text }) },
  buildArbitrary("restoreWord", { text }),
  {
    weight: 5,
    arbitrary: buildArbitrary("review", { text, answer: fc.constantFrom("knew", "forgot") }),
  },
  buildArbitrary("resetWord", { text }),
  buildArbitrary("undoReview", {}),
  { weight: 2, arbitrary: buildArbitrary("savePosition", { positionSec: fc.nat(300) }) },
  buildArbitrary("completeLesson", {}),
  buildArbitrary("updateSettings", {
    fields: fc.record(
      // The server rejects a maxRemindersPerDay above 10.
      { maxRemindersPerDay: fc.nat(12), autoplayNextLesson: fc.boolean() },
      { requiredKeys: [] },
    ),
  }),
  {
    weight: 2,
    arbitrary: buildArbitrary("setClock", { offsetDays: fc.integer({ min: -40, max: 40 }) }),
  },
);

const synchronizeAction = buildArbitrary("synchronize", {
  fault: fc.constantFrom("none", "lostRequest", "lostResponse", "repeatedRequest"),
  /** The push, if the outbox has operations, and then the pull. */
  requestIndex: fc.nat(1),
  /** Happens after the server has answered and before the device reads the response. */
  concurrentAction: fc.option(localAction, { freq: 2 }),
});

export const deviceAction = fc.record({
  deviceIndex: fc.constantFrom(0, 1, 2),
  action: fc.oneof(
    { weight: 60, arbitrary: localAction },
    { weight: 35, arbitrary: synchronizeAction },
    { weight: 4, arbitrary: buildArbitrary("redeliverPush", { pushIndex: fc.nat() }) },
    { weight: 1, arbitrary: buildArbitrary("deleteLesson", {}) },
  ),
});

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type Action = Generated<typeof deviceAction>["action"];

/** Runs generated actions through the app's services, and injects the network's faults. */
export class ActionRunner {
  private readonly sentPushes: Request[] = [];

  constructor(private readonly account: Account) {}

  async runAction(device: Device, action: Action): Promise<unknown> {
    const { lessonId } = this.account;
    switch (action.type) {
      case "addWord":
        return device.words.addWords([{ text: action.text, source: "manual", note: action.note }]);
      case "undoReview": {
        const event = getEffectiveEvents(await device.database.read(getAllReviewEvents)).at(-1);
        return event && device.reviews.undoEvent(event);
      }
      case "savePosition":
        return device.lessons.savePosition(lessonId, action.positionSec);
      case "completeLesson":
        return device.lessons.completeLesson(lessonId);
      case "deleteLesson":
        return device.lessons.deleteLesson(lessonId);
      case "updateSettings":
        return device.settings.update(action.fields);
      case "setClock":
        device.environment.clockOffsetMs = action.offsetDays * DAY_MS;
        return;
      case "synchronize":
        return this.synchronizeWithFault(device, action);
      case "redeliverPush": {
        const request = this.sentPushes[action.pushIndex % this.sentPushes.length];
        return request && (await fetch(request.clone())).text();
      }
      default:
        return this.changeStoredWord(device, action);
    }
  }

  private async changeStoredWord(device: Device, action: Extract<Action, { text: string }>) {
    const wordId = device.words.getWordId(action.text);
    const [record] = await device.database.read((sql) => getWordRecords(sql, [wordId]));
    if (!record) return;
    switch (action.type) {
      case "editWord":
        return device.words.updateWord(wordId, action.fields);
      case "deleteWord":
        return device.words.deleteWord(wordId);
      case "restoreWord":
        return device.words.restoreWord(wordId);
      case "review":
        return device.reviews.recordAnswer(wordId, action.answer);
      case "resetWord":
        return device.reviews.resetWord(wordId);
    }
  }

  private async synchronizeWithFault(device: Device, action: Generated<typeof synchronizeAction>) {
    let requestCount = 0;
    device.environment.sendRequest = async (request) => {
      if (request.method === "POST") this.sentPushes.push(request.clone());
      if (requestCount++ !== action.requestIndex) return fetch(request);
      if (action.fault === "lostRequest") throw new TypeError("The request was lost");
      if (action.fault === "repeatedRequest") await (await fetch(request.clone())).text();
      const response = await fetch(request);
      if (action.concurrentAction) await this.runAction(device, action.concurrentAction);
      if (action.fault === "lostResponse") throw new TypeError("The response was lost");
      return response;
    };
    try {
      await device.synchronizer.synchronize();
    } catch (error) {
      const isInjected = error instanceof NetworkError && action.fault.startsWith("lost");
      if (!isInjected) throw error;
    } finally {
      device.environment.sendRequest = fetch;
    }
  }
}
