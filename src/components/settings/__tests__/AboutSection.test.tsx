import { press, renderApp } from "@test/renderApp";

test.each([
  ["Privacy policy", "privacyPolicy"],
  ["Terms of use", "terms"],
])("%s opens its page", async (title, expectedPage) => {
  const { adapters } = await renderApp();
  await press("Settings");

  await press(title);

  expect(adapters.legalPages.openedPages).toEqual([expectedPage]);
});
