import { getLesson } from "@/storage/lessonRepository";
import { openPhone, openPhoneWithLesson } from "@test/downloads";
import { advanceTime, createLesson } from "@test/session";

import { RETRY_DELAY_MS } from "../downloadQueue";

describe("a failure", () => {
  type Phone = Awaited<ReturnType<typeof openPhoneWithLesson>>;

  test.each<[string, (phone: Phone) => void]>([
    ["a truncated file", ({ fileStore }) => (fileStore.isTruncating = true)],
    [
      "a wrong checksum",
      ({ server, lessonId }) => {
        server.getLearner("learner").lessons.get(lessonId)!.audioSha256 = "0".repeat(64);
      },
    ],
    ["a full disk", ({ fileStore }) => (fileStore.freeSpaceBytes = 10)],
    [
      "a disk that fills during the transfer",
      ({ fileStore }) => {
        fileStore.getFreeSpaceBytes = async () => 10e9;
        fileStore.freeSpaceBytes = 10;
      },
    ],
    ["an unreachable server", ({ server }) => (server.switches.unreachable = true)],
  ])("from %s leaves the lesson ready, with no file, and offers a retry", async (_, addFault) => {
    const phone = await openPhoneWithLesson();
    addFault(phone);

    await phone.download(phone.lessonId);
    await advanceTime(RETRY_DELAY_MS);

    const lesson = await phone.services.database.read((sql) => getLesson(sql, phone.lessonId));
    expect(lesson?.status).toBe("ready");
    expect(phone.getStatus(phone.lessonId)).toBe("none");
    expect(phone.directory.fileNames).toEqual([]);
    expect(phone.getToast()?.action?.label).toBe("Retry");
  });

  test("from a full disk names its cause", async () => {
    const { download, fileStore, getToast, lessonId } = await openPhoneWithLesson();
    fileStore.freeSpaceBytes = 10;

    await download(lessonId);

    expect(getToast()?.message).toBe("Couldn't download the lesson. Your phone is full.");
  });

  test("that happens once is retried without a toast", async () => {
    const { download, fileStore, getStatus, getToast, lessonId } = await openPhoneWithLesson();
    fileStore.isHolding = true;
    await download(lessonId);

    fileStore.failDownloads();
    await advanceTime(RETRY_DELAY_MS);

    expect(getStatus(lessonId)).toBe("downloaded");
    expect(getToast()).toBeNull();
  });

  test("of several lessons is retried by one toast", async () => {
    const phone = await openPhoneWithLesson();
    const lessonIds = [phone.lessonId, await createLesson(phone.services)];
    phone.fileStore.isTruncating = true;
    await phone.download(...lessonIds);
    await advanceTime(2 * RETRY_DELAY_MS);
    phone.fileStore.isTruncating = false;

    phone.getToast()?.action?.onPress();
    await advanceTime(0);

    expect(lessonIds.map(phone.getStatus)).toEqual(["downloaded", "downloaded"]);
  });
});

describe("a request", () => {
  test("made offline continues when the connection returns", async () => {
    const { download, getStatus, lessonId, setNetwork } = await openPhoneWithLesson();
    await setNetwork({ isOnline: false });
    await download(lessonId);

    await setNetwork({ isOnline: true });

    expect(getStatus(lessonId)).toBe("downloaded");
  });

  test("stays queued when its transfer fails before the device reports being offline", async () => {
    const { download, fileStore, getStatus, lessonId, setNetwork } = await openPhoneWithLesson();
    fileStore.isHolding = true;
    await download(lessonId);
    fileStore.failDownloads();
    await advanceTime(500);

    await setNetwork({ isOnline: false });
    await advanceTime(60_000);

    expect(getStatus(lessonId)).toBe("queued");
  });

  test("waits through an expired session and continues after sign-in", async () => {
    const { download, getStatus, lessonId, server, sessionManager } = await openPhoneWithLesson();
    server.expiredTokens.add("learner");
    await download(lessonId);
    await advanceTime(60_000);
    expect(getStatus(lessonId)).toBe("queued");

    await sessionManager.signIn();
    await advanceTime(0);

    expect(getStatus(lessonId)).toBe("downloaded");
  });

  test("with Wi-Fi only pauses on mobile data and continues on Wi-Fi", async () => {
    const phone = await openPhoneWithLesson();
    await phone.downloads.updatePreferences({ isWifiOnly: true });
    phone.fileStore.isHolding = true;
    await phone.download(phone.lessonId);

    await phone.setNetwork({ isCellular: true });
    phone.fileStore.releaseDownloads();
    await advanceTime(60_000);
    expect(phone.getStatus(phone.lessonId)).toBe("queued");

    await phone.setNetwork({ isCellular: false });
    expect(phone.getStatus(phone.lessonId)).toBe("downloaded");
  });
});

describe("a restart", () => {
  test("during a download continues it", async () => {
    const { adapters, download, fileStore, lessonId, sessionManager } = await openPhoneWithLesson();
    fileStore.isHolding = true;
    await download(lessonId);
    await sessionManager.close();
    fileStore.isHolding = false;

    const { getStatus } = await openPhone(adapters);

    expect(getStatus(lessonId)).toBe("downloaded");
  });

  test("removes partial files and files of the wrong size", async () => {
    const { adapters, directory, lessonId, sessionManager } = await openPhoneWithLesson();
    await sessionManager.close();
    directory.write(`${lessonId}.partial`, new Uint8Array(10));
    directory.write(`${lessonId}.m4a`, new Uint8Array(10));

    await openPhone(adapters);

    expect(directory.fileNames).toEqual([]);
  });

  test("in airplane mode with an expired token keeps the download", async () => {
    const phone = await openPhoneWithLesson();
    await phone.download(phone.lessonId);
    await phone.sessionManager.close();
    phone.server.expiredTokens.add("learner");
    await phone.setNetwork({ isOnline: false });

    const { downloads } = await openPhone(phone.adapters);

    expect(await downloads.getAudioUri(phone.lessonId)).not.toBeNull();
  });

  test("returns a lesson whose file is missing to ready", async () => {
    const { adapters, directory, download, lessonId, sessionManager } = await openPhoneWithLesson();
    await download(lessonId);
    await sessionManager.close();
    await directory.deleteAll();

    const { getStatus } = await openPhone(adapters);

    expect(getStatus(lessonId)).toBe("none");
  });
});

test("a request that a full disk keeps from being stored does not stay queued", async () => {
  const { adapters, downloads, getStatus, lessonId } = await openPhoneWithLesson();
  const errorLog = jest.spyOn(console, "error").mockImplementation(() => {});
  adapters.sqlDriver.setReadOnly(true);

  await expect(downloads.requestDownloads([lessonId])).rejects.toThrow("readonly");
  await advanceTime(RETRY_DELAY_MS);

  expect(getStatus(lessonId)).toBe("none");
  errorLog.mockRestore();
});
