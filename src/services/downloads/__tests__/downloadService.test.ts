import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { advanceTime, createLesson, openSession } from "@test/session";

import { getLesson, getTranscript } from "@/storage/lessonRepository";

import { RETRY_DELAY_MS } from "../downloadQueue";
import { getDownloadStatus } from "../downloadState";

async function openPhone(adapters = createFakeAdapters()) {
  const { services, server, sessionManager } = await openSession(adapters);
  const { downloads } = services;
  return {
    adapters,
    server,
    services,
    sessionManager,
    downloads,
    fileStore: adapters.fileStore,
    directory: adapters.fileStore.getDirectory(services.userId, "downloads"),
    getStatus: (lessonId: string) => getDownloadStatus(downloads.store.getState(), lessonId),
    getToast: () => services.toasts.store.getState().toast,
    async download(...lessonIds: string[]) {
      await downloads.requestDownloads(lessonIds);
      await advanceTime(0);
    },
    async setNetwork(state: { isOnline?: boolean; isCellular?: boolean }) {
      adapters.networkMonitor.setState(state);
      await advanceTime(0);
    },
  };
}

async function openPhoneWithLesson() {
  const phone = await openPhone();
  return { ...phone, lessonId: await createLesson(phone.services) };
}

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
