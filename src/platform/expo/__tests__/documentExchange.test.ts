import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import { documentExchange } from "../documentExchange";

const mockFiles = new Map<string, string>();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: function createDirectory(...segments: string[]) {
    const fileUris = [...mockFiles.keys()].filter((uri) => uri.startsWith(segments.join("/")));
    return {
      exists: fileUris.length > 0,
      delete: () => fileUris.forEach((uri) => mockFiles.delete(uri)),
    };
  },
  File: function createFile(...segments: string[]) {
    const uri = segments.join("/");
    const readBytes = (length: number) => Buffer.from(mockFiles.get(uri)!).subarray(0, length);
    return {
      uri,
      create: () => mockFiles.set(uri, ""),
      write: (text: string) => mockFiles.set(uri, text),
      delete: () => mockFiles.delete(uri),
      open: () => ({ readBytes, close() {} }),
    };
  },
}));

beforeEach(() => mockFiles.clear());

function selectFile(text: string) {
  const asset = { name: "words.csv", uri: "file:///cache/copy.csv", lastModified: 0 };
  mockFiles.set(asset.uri, text);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test("a picked file is read up to maxByteCount, under its original name", async () => {
  selectFile("candid");

  expect(await documentExchange.pickFile(3)).toEqual({
    name: "words.csv",
    bytes: Buffer.from("can"),
  });
});

test("the picker's cached copy is deleted", async () => {
  selectFile("candid");

  await documentExchange.pickFile(3);

  expect(mockFiles.size).toBe(0);
});

test("a cancelled picker gives null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentExchange.pickFile(3)).toBeNull();
});

test("the share sheet receives a file that holds the text", async () => {
  await documentExchange.shareCsv("words.csv", "candid");

  expect(mockFiles.get(jest.mocked(shareAsync).mock.lastCall![0])).toBe("candid");
});

test("deleteSharedFiles deletes a shared file", async () => {
  await documentExchange.shareCsv("words.csv", "candid");

  await documentExchange.deleteSharedFiles?.();

  expect(mockFiles.size).toBe(0);
});
