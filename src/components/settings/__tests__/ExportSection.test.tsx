import { press, renderApp } from "@test/renderApp";
import { addWords } from "@test/session";

test("Export words shares a dated CSV file", async () => {
  const { adapters } = await renderApp({ seed: (services) => addWords(services, "candid") });
  await press("Settings");

  await press(/^Export words/);

  expect(adapters.documentExchange.sharedFiles).toEqual([
    { fileName: "earword-words-2027-01-11.csv", text: expect.stringContaining('"candid"') },
  ]);
});
