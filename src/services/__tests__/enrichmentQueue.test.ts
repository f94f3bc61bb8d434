import { addWords, advanceTime, getWord, openSession } from "@test/session";

const MINUTE_MS = 60_000;

async function addWordWhileServerIsDown() {
  const session = await openSession();
  session.server.switches.unreachable = true;
  const [wordId] = await addWords(session.services, "candid");
  const getStatus = async () => (await getWord(session.services, "candid"))?.enrichStatus;
  return { ...session, wordId: wordId!, getStatus };
}

test.each([
  { outageMinutes: 0, retryMinute: 1 },
  { outageMinutes: 1, retryMinute: 6 },
  { outageMinutes: 6, retryMinute: 36 },
])(
  "after an outage of $outageMinutes minutes the word is ready at minute $retryMinute",
  async ({ outageMinutes, retryMinute }) => {
    const { server, getStatus } = await addWordWhileServerIsDown();
    await advanceTime(outageMinutes * MINUTE_MS + 1000);
    server.switches.unreachable = false;

    await advanceTime((retryMinute - outageMinutes) * MINUTE_MS - 2000);
    expect(await getStatus()).not.toBe("ready");
    await advanceTime(2000);
    expect(await getStatus()).toBe("ready");
  },
);

test("the third failure marks the word failed", async () => {
  const { getStatus } = await addWordWhileServerIsDown();

  await advanceTime(5 * MINUTE_MS);
  expect(await getStatus()).toBe("pending");
  await advanceTime(2 * MINUTE_MS);
  expect(await getStatus()).toBe("failed");
});

test("a manual retry recovers a failed word at once", async () => {
  const { services, server, wordId, getStatus } = await addWordWhileServerIsDown();
  await advanceTime(40 * MINUTE_MS);
  server.switches.unreachable = false;

  await services.enrichment.retry(wordId);
  await advanceTime(0);

  expect(await getStatus()).toBe("ready");
});

test("reconnecting retries before the backoff ends", async () => {
  const { adapters, server, getStatus } = await addWordWhileServerIsDown();
  adapters.networkMonitor.setState({ isOnline: false });
  server.switches.unreachable = false;

  adapters.networkMonitor.setState({ isOnline: true });
  await advanceTime(0);

  expect(await getStatus()).toBe("ready");
});

test("time offline costs no attempt", async () => {
  const { adapters, services } = await openSession();
  adapters.networkMonitor.setState({ isOnline: false });
  await addWords(services, "candid");

  await advanceTime(60 * MINUTE_MS);

  expect((await getWord(services, "candid"))?.enrichStatus).toBe("pending");
});

test("an unknown word fails at once with spelling suggestions", async () => {
  const { services } = await openSession();

  await addWords(services, "resiliant");

  expect(await getWord(services, "resiliant")).toMatchObject({
    enrichStatus: "failed",
    spellingSuggestions: ["resilient"],
  });
});

test("enrichment keeps a meaning that the learner wrote first", async () => {
  const { services, server, wordId } = await addWordWhileServerIsDown();
  await services.words.updateWord(wordId, { editedDefinition: "my own meaning" });
  server.switches.unreachable = false;

  await advanceTime(2 * MINUTE_MS);

  expect(await getWord(services, "candid")).toMatchObject({
    definition: "my own meaning",
    partOfSpeech: "adjective",
  });
});
