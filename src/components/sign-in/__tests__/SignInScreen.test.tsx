import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { launchApp, press } from "@test/renderApp";

test("acceptance check 1: a newly signed-in learner sees the empty Home with zero counts", async () => {
  await launchApp();

  await press("Sign in");

  expect(screen.getByText("Save your first word")).toBeOnTheScreen();
  for (const name of ["0 New", "0 Learning", "0 Learned"]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
});

test("a cancelled sign-in explains itself and offers a retry", async () => {
  const adapters = createFakeAdapters();
  adapters.identityProvider.loginName = null;
  await launchApp(adapters);

  await press("Sign in");

  expect(screen.getByText("Sign-in needed to save words")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
});

test("an unreachable server is reported as a connection problem", async () => {
  const { server } = await launchApp();
  server.switches.unreachable = true;

  await press("Sign in");

  expect(screen.getByText(/couldn't reach Earword/)).toBeOnTheScreen();
});
