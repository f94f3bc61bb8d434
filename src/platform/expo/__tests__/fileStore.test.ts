import { createHash } from "node:crypto";

import { File, Paths } from "expo-file-system";

import { fileStore } from "../fileStore";

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm: string, bytes: Uint8Array) =>
    require("node:crypto").webcrypto.subtle.digest(algorithm, Buffer.from(bytes)),
}));

const directory = fileStore.getDirectory("user-1", "downloads");

function stubDownloadTask(download: (destination: File) => Promise<unknown>) {
  return jest
    .spyOn(File, "createDownloadTask")
    .mockImplementation(
      (_url, destination) => ({ downloadAsync: () => download(destination as File) }) as never,
    );
}

async function downloadText(fileName: string, text: string) {
  stubDownloadTask(async (destination) => destination.write(text));
  await directory.download(fileName, {
    url: "http://localhost/a",
    signal: new AbortController().signal,
  });
}

afterEach(() => directory.deleteAll());

test("a directory that was never written to is empty", async () => {
  expect(await directory.list()).toEqual([]);
});

test("a missing file has no size and no URI", async () => {
  await directory.delete("a.m4a");

  expect(await directory.getSizeBytes("a.m4a")).toBeNull();
  expect(await directory.getPlayableUri("a.m4a")).toBeNull();
});

test("moving a download replaces the destination", async () => {
  await downloadText("a.m4a", "old");
  await downloadText("a.part", "new audio");

  await directory.move("a.part", "a.m4a");

  expect(await directory.list()).toMatchObject([{ name: "a.m4a", sizeBytes: 9 }]);
});

test("the checksum is lowercase hexadecimal SHA-256", async () => {
  await downloadText("a.m4a", "audio");

  const expectedSha256 = createHash("sha256").update("audio").digest("hex");
  expect(await directory.computeSha256("a.m4a")).toBe(expectedSha256);
});

test("a file that release 1.0.0 downloaded is found", async () => {
  const file = new File(Paths.document, "downloads-user-1", "a.m4a");
  file.create({ intermediates: true });

  expect(await directory.getPlayableUri("a.m4a")).toBe(file.uri);
});

test("another learner's directory does not contain the file", async () => {
  await downloadText("a.m4a", "audio");

  expect(await fileStore.getDirectory("user-2", "downloads").list()).toEqual([]);
});

test("an abort rejects even when the native task never settles", async () => {
  stubDownloadTask(() => new Promise(() => {}));
  const controller = new AbortController();
  const download = directory.download("a.part", {
    url: "http://localhost/a",
    signal: controller.signal,
  });
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  await expect(download).rejects.toThrow("aborted");
});
