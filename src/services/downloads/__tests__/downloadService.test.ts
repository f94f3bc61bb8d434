import { getTranscript } from "@/storage/lessonRepository";
import { openPhone, openPhoneWithLesson } from "@test/downloads";
import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { advanceTime, createLesson } from "@test/session";

import { RETRY_DELAY_MS } from "../downloadQueue";

describe("a download", () => {
  test("provides the lesson's audio from a local file", async () => {
    const { download, downloads, fileStore, lessonId } = await openPhoneWithLesson();

    await download(lessonId);

    expect(fileStore.hasUri((await downloads.getAudioUri(lessonId))!)).toBe(true);
  });

  test("stores the transcript of a lesson that another device created", async () => {
    const { server, lessonId } = await openPhoneWithLesson();
    const tablet = await openPhone(createFakeAdapters(server));

    await tablet.download(lessonId);

    const lines = await tablet.services.database.read((sql) => getTranscript(sql, lessonId));
    expect(lines).toHaveLength(4);
  });

  test("reports progress and provides no audio until it ends", async () => {
    const { download, downloads, fileStore, lessonId } = await openPhoneWithLesson();
    fileStore.isHolding = true;

    await download(lessonId);

    expect(downloads.store.getState().transfer?.percent).toBeCloseTo(50, -1);
    expect(await downloads.getAudioUri(lessonId)).toBeNull();
  });

  test("is transferred once when it is requested repeatedly", async () => {
    const { download, fileStore, lessonId } = await openPhoneWithLesson();

    await Promise.all([download(lessonId), download(lessonId)]);
    await download(lessonId);

    expect(fileStore.requestedUrls).toHaveLength(1);
  });

  test("leaves no file and no toast when it is cancelled", async () => {
    const phone = await openPhoneWithLesson();
    phone.fileStore.isHolding = true;
    await phone.download(phone.lessonId);

    await phone.downloads.removeDownloads([phone.lessonId]);
    await advanceTime(RETRY_DELAY_MS);

    expect(phone.getStatus(phone.lessonId)).toBe("none");
    expect(phone.directory.fileNames).toEqual([]);
    expect(phone.getToast()).toBeNull();
  });

  test("leaves no file when it is cancelled during verification", async () => {
    const { directory, download, downloads, lessonId } = await openPhoneWithLesson();
    const computeSha256 = directory.computeSha256.bind(directory);
    directory.computeSha256 = async (fileName) => {
      await downloads.removeDownloads([lessonId]);
      return computeSha256(fileName);
    };

    await download(lessonId);

    expect(directory.fileNames).toEqual([]);
  });

  test("warns below 200 MB of free space and continues", async () => {
    const { download, fileStore, getStatus, getToast, lessonId } = await openPhoneWithLesson();
    fileStore.freeSpaceBytes = 150e6;

    await download(lessonId);

    expect(getToast()?.message).toBe("Your phone is almost full. Only 150 MB is free.");
    expect(getStatus(lessonId)).toBe("downloaded");
  });
});

describe("a downloaded file", () => {
  test("that goes missing returns its lesson to ready", async () => {
    const { directory, download, downloads, getStatus, lessonId } = await openPhoneWithLesson();
    await download(lessonId);
    await directory.deleteAll();

    expect(await downloads.getAudioUri(lessonId)).toBeNull();
    expect(getStatus(lessonId)).toBe("none");
  });

  test("is deleted with its lesson", async () => {
    const { directory, download, lessonId, services } = await openPhoneWithLesson();
    await download(lessonId);

    await services.lessons.deleteLesson(lessonId);
    await advanceTime(0);

    expect(directory.fileNames).toEqual([]);
  });

  test("is deleted when another device deletes its lesson", async () => {
    const { directory, download, lessonId, server } = await openPhoneWithLesson();
    await download(lessonId);
    const tablet = await openPhone(createFakeAdapters(server));

    await tablet.services.lessons.deleteLesson(lessonId);
    await advanceTime(120_000);

    expect(directory.fileNames).toEqual([]);
  });

  test("is deleted at sign-out", async () => {
    const { directory, download, lessonId, sessionManager } = await openPhoneWithLesson();
    await download(lessonId);

    await sessionManager.signOut();

    expect(directory.fileNames).toEqual([]);
  });
});

describe("automatic download", () => {
  test("is off by default", async () => {
    const { getStatus, lessonId } = await openPhoneWithLesson();

    await advanceTime(0);

    expect(getStatus(lessonId)).toBe("none");
  });

  test("takes only the lessons that become ready after it is turned on", async () => {
    const { downloads, getStatus, lessonId, services } = await openPhoneWithLesson();
    await downloads.updatePreferences({ isAutomatic: true });

    const newLessonId = await createLesson(services);
    await advanceTime(0);

    expect([lessonId, newLessonId].map(getStatus)).toEqual(["none", "downloaded"]);
  });

  test("does not bring back a removed download", async () => {
    const { downloads, getStatus, services } = await openPhone();
    await downloads.updatePreferences({ isAutomatic: true });
    const lessonId = await createLesson(services);
    await advanceTime(0);

    await downloads.removeDownloads([lessonId]);
    await createLesson(services);
    await advanceTime(0);

    expect(getStatus(lessonId)).toBe("none");
  });
});
