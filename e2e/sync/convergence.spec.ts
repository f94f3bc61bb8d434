import { expect, test } from "@playwright/test";
import * as fc from "fast-check";

import { countUnsyncedRows } from "@/storage/outboxRepository";
import { getAllReviewEvents } from "@/storage/reviewEventRepository";

import { createAccount } from "./account";
import { ActionRunner, deviceAction } from "./actions";
import { readSyncedState } from "./device";

// Set both for a longer search.
const seed = Number(process.env.SYNC_SEED ?? 1);
const numRuns = Number(process.env.SYNC_RUN_COUNT ?? 12);

test("three devices and a reinstall converge and lose no review", async () => {
  const timeoutMs = numRuns * 10_000;
  test.setTimeout(timeoutMs);
  const actionSequence = fc.array(deviceAction, { maxLength: 100, size: "max" });

  const property = fc.asyncProperty(actionSequence, async (actions) => {
    const account = await createAccount();
    try {
      const runner = new ActionRunner(account);
      for (const { deviceIndex, action } of actions) {
        await runner.runAction(account.devices[deviceIndex], action);
      }
      const eventLists = await Promise.all(
        account.devices.map((device) => device.database.read(getAllReviewEvents)),
      );
      const recordedEventIds = new Set(eventLists.flat().map((event) => event.id));

      await account.synchronizeAll();

      const serverState = await readSyncedState(await account.installApp());
      expect(new Set(serverState.reviewEvents.map((event) => event.id))).toEqual(recordedEventIds);
      for (const device of account.devices) {
        expect(await device.database.read(countUnsyncedRows)).toBe(0);
        expect(await readSyncedState(device)).toEqual(serverState);
      }
    } finally {
      await account.delete();
    }
  });

  await fc.assert(property, {
    seed,
    numRuns,
    includeErrorInReport: true,
    // Shrinking can outlast the test's timeout, which would hide the failure that it started from.
    interruptAfterTimeLimit: timeoutMs - 5000,
    markInterruptAsFailure: true,
  });
});
