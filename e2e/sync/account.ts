import { randomUUID } from "node:crypto";

import { API_URL } from "../environment";
import { addEnrichedWords, type Device, openDevice } from "./device";

export const LESSON_WORD_TEXTS = ["blunt", "candid", "thrive"];

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** A new learner with three words and one lesson, on three devices that are in sync. */
export async function createAccount() {
  const loginName = `sync-${randomUUID()}`;
  const installApp = async () => {
    const device = await openDevice(API_URL, loginName);
    await device.synchronizer.synchronize();
    return device;
  };
  const phone = await installApp();
  const wordIds = await addEnrichedWords(phone, LESSON_WORD_TEXTS);
  const lessonId = randomUUID();
  await phone.lessons.createLesson(lessonId, { wordIds, targetMinutes: 5 });
  const devices: [Device, Device, Device] = [phone, await installApp(), await installApp()];
  return {
    devices,
    lessonId,
    wordIds,
    installApp,
    /** The first round pushes each outbox, and the second pulls what later devices pushed. */
    async synchronizeAll() {
      for (const device of [...devices, ...devices]) await device.synchronizer.synchronize();
    },
    /** Also cancels the lesson's generation, which frees the worker for other tests. */
    delete: () => phone.api.DELETE("/account"),
  };
}
