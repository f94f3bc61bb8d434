import { MAX_FILE_SIZE_BYTES } from "../decoding";
import { extractWords, getColumnOptions } from "../extractWords";
import { extractContent, parseContent, readNotes, readTexts } from "./readFile";

test.each([
  ["UTF-8", Buffer.from("\ufeffword\ncliché")],
  ["UTF-16LE", Buffer.from("\ufeffword\ncliché", "utf16le")],
  ["UTF-16BE", Buffer.from("\ufeffword\ncliché", "utf16le").swap16()],
])("%s with a BOM is decoded", (_name, bytes) => {
  expect(readTexts(bytes)).toEqual(["cliché"]);
});

test.each([
  ["pdf", "list.txt", "%PDF-1.7\ncandid"],
  ["workbook", "list.csv", "PK\x03\x04....xl/workbook.xml"],
  ["workbook", "list.XLS", "candid"],
  ["document", "list", "PK\x03\x04....word/document.xml"],
  ["document", "list.txt", "{\\rtf1 candid}"],
  ["unreadable", "list.txt", "c\0a\0n\0d\0i\0d\0"],
  ["unreadable", "list.md", "|a|\nb\n".repeat(5001)],
  ["invalid_json", "list.json", '["candid", "thr'],
  ["no_words", "list.txt", " \n"],
])("error %s rejects %s", (code, fileName, text) => {
  expect(() => parseContent(text, fileName)).toThrow(expect.objectContaining({ code }));
});

test("a file of exactly the size limit is read", () => {
  expect(readTexts("candid".padEnd(MAX_FILE_SIZE_BYTES, "\n"))).toEqual(["candid"]);
});

test("a file one byte above the size limit is rejected", () => {
  expect(() => parseContent("a".repeat(MAX_FILE_SIZE_BYTES + 1))).toThrow("too_large");
});

test("a word with undecodable bytes is skipped with that reason", () => {
  const { skippedRows } = extractContent(Buffer.from("candid\ncliché", "latin1"));

  expect(skippedRows).toEqual([{ lineNumber: 2, text: "clich\ufffd", reason: "undecodable" }]);
});

test("a note with undecodable bytes is dropped and counted", () => {
  const result = extractContent(Buffer.from("word;note\nblunt;direkt, unhöflich", "latin1"));

  expect(result).toMatchObject({ words: [{ text: "blunt", note: null }], undecodableRowCount: 1 });
});

test("a skipped row keeps its line number after a multi-line cell", () => {
  const { skippedRows } = extractContent('word,note\ncandid,"open\nhonest"\n\n24/7,always');

  expect(skippedRows).toEqual([{ lineNumber: 5, text: "24/7", reason: "invalid_characters" }]);
});

test("a word in another script is skipped as not English", () => {
  expect(extractContent("candid\nстрах\nthrive").skippedRows).toMatchObject([
    { reason: "not_english" },
  ]);
});

test("a later spelling of the same word is reported as repeated", () => {
  expect(extractContent("well-being\nWell‑Being").repeatedWords).toHaveLength(1);
});

test("a long note is cut to the limit without splitting a surrogate pair", () => {
  const { candid } = readNotes(`word,note\ncandid,${"🌱".repeat(400)}`);

  expect(candid).toBe(`${"🌱".repeat(249)}…`);
});

test("columns are labelled by header, or else by their first value", () => {
  const labels = ["Term,Meaning\ncandid,honest", "candid,honest\nblunt,direct"].map((text) =>
    getColumnOptions(parseContent(text)).map((option) => option.label),
  );

  expect(labels).toEqual([
    ["Term", "Meaning"],
    ["candid…", "honest…"],
  ]);
});

test("choosing another column makes the first one the note", () => {
  const { words } = extractWords(parseContent("offen,candid\nstumpf,blunt"), 1);

  expect(words[0]).toEqual({ text: "candid", normalized: "candid", note: "offen" });
});
