import { screen } from "@testing-library/react-native";

import { press, renderApp, setOnline, typeText } from "@test/renderApp";

test("signing out warns about changes that are not synced", async () => {
  const { adapters } = await renderApp();
  await setOnline(adapters, false);
  await typeText("Add a word", "blunt, candid");
  await press("Add");
  await press("Settings");

  await press(/^Sign out/);

  expect(screen.getByText(/You will lose 2 changes/)).toBeOnTheScreen();
});

test("deleting the account first mentions the store subscription", async () => {
  const { server } = await renderApp();
  await press("Settings");

  await press("Delete account");

  expect(screen.getByText(/cancel it in your app store/)).toBeOnTheScreen();
  expect(server.deletedLoginNames.size).toBe(0);
});

test("confirming the deletion erases the server's and the device's data", async () => {
  const { adapters, server } = await renderApp();
  await press("Settings");
  await press("Delete account");

  await press("Delete everything");

  expect(server.learners.size).toBe(0);
  expect(adapters.sqlDriver.databases.size).toBe(0);
});
