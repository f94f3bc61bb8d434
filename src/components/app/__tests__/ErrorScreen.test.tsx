import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { press, renderApp } from "@test/renderApp";
import { addWords } from "@test/session";

test("a launch that fails recovers with Try again and keeps the words", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const adapters = createFakeAdapters();
  await renderApp({
    adapters,
    async seed(services) {
      await addWords(services, "blunt");
      jest.spyOn(adapters.sqlDriver, "open").mockRejectedValueOnce(new Error("Database is busy"));
    },
  });

  await press("Try again");

  expect(screen.getByRole("button", { name: "1 New" })).toBeOnTheScreen();
  consoleError.mockRestore();
});
