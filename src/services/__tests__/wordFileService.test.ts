import { TOPICS } from "@/data/topics";
import { readTexts } from "@/domain/import/__tests__/readFile";
import { getRecentImportBatches } from "@/storage/importBatchRepository";
import { addWords, getWord, openSession } from "@test/session";

async function importText(text: string) {
  const { adapters, services } = await openSession();
  adapters.documentExchange.selectFile("words.csv", text);
  const preview = (await services.wordFiles.chooseFile())!;
  await services.wordFiles.importWords(preview, preview.newWords);
  return { adapters, services };
}

test("an imported word has the source import and its note", async () => {
  const { services } = await importText("word,meaning\ncandid,honest");

  expect(await getWord(services, "candid")).toMatchObject({ source: "import", note: "honest" });
});

test("an import records an ImportBatch", async () => {
  const { services } = await importText("candid\nblunt\n24/7");

  const batches = await services.database.read((sql) => getRecentImportBatches(sql, 5));

  expect(batches).toMatchObject([{ fileName: "words.csv", found: 2, added: 2 }]);
});

test("an export leaves out deleted words and imports on another phone with its notes", async () => {
  const { adapters, services } = await openSession();
  const [candidId, bluntId] = await addWords(services, "candid", "blunt", "thrive");
  await services.words.updateWord(candidId!, { note: '=1+1, "szczery"\nline two' });
  await services.words.deleteWord(bluntId!);
  await services.wordFiles.exportWords();

  const { services: otherServices } = await importText(
    adapters.documentExchange.sharedFiles[0]!.text,
  );

  expect(await getWord(otherServices, "candid")).toMatchObject({
    note: '=1+1, "szczery"\nline two',
  });
  expect(await getWord(otherServices, "thrive")).toMatchObject({ note: null });
  expect(await getWord(otherServices, "blunt")).toBeUndefined();
});

test("an export above the import size limit is shared in parts that all import", async () => {
  const { adapters, services } = await openSession();
  adapters.networkMonitor.setState({ isOnline: false });
  const texts = [...new Set(TOPICS.flatMap((topic) => topic.words.map((word) => word.text)))];
  const note = "字".repeat(500);
  await services.words.addWords(texts.map((text) => ({ text, note, source: "import" })));

  await services.wordFiles.exportWords();

  const { sharedFiles } = adapters.documentExchange;
  expect(sharedFiles).toHaveLength(2);
  expect(sharedFiles.flatMap((file) => readTexts(file.text))).toHaveLength(texts.length);
});

test("signing out deletes the exported files from the device", async () => {
  const { adapters, services, sessionManager } = await openSession();
  await addWords(services, "candid");
  await services.wordFiles.exportWords();

  await sessionManager.signOut();

  expect(adapters.documentExchange.sharedFiles).toEqual([]);
});
