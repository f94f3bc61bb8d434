import { act, screen } from "@testing-library/react-native";

import { createFakeAdapters, type FakeAdapters } from "@test/fakes/fakeAdapters";
import { advanceApp, press, renderApp } from "@test/renderApp";

async function openUpgradeSheet(adapters = createFakeAdapters()) {
  await renderApp({ adapters });
  await press("Settings");
  await press("Upgrade");
  return adapters;
}

async function returnToForeground(adapters: FakeAdapters) {
  act(() => adapters.appLifecycle.emit(false));
  act(() => adapters.appLifecycle.emit(true));
  await advanceApp();
}

test("a purchase makes the plan Premium", async () => {
  await openUpgradeSheet();

  await press("Subscribe");

  expect(screen.getByText("Premium")).toBeOnTheScreen();
});

test.each([
  ["pending", /checking your payment/],
  ["cancelled", /You paid nothing/],
  ["failed", /didn't work/],
] as const)("a %s purchase is explained", async (status, expectedMessage) => {
  const { billing } = await openUpgradeSheet();
  billing.chooseStatus = async () => status;

  await press("Subscribe");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("the offers link to the terms of use", async () => {
  const { legalPages } = await openUpgradeSheet();

  await press("Terms");

  expect(legalPages.openedPages).toEqual(["terms"]);
});

test("a payment whose receipt did not reach the server completes later", async () => {
  const adapters = await openUpgradeSheet();
  adapters.server.switches.unreachable = true;
  await press("Subscribe");
  await press("Close");
  adapters.server.switches.unreachable = false;

  await returnToForeground(adapters);

  expect(screen.getByText("Premium")).toBeOnTheScreen();
});

test("restoring an active subscription confirms it", async () => {
  const { billing } = await openUpgradeSheet();
  await billing.purchase("premium.yearly", "user");

  await press("Restore purchase");

  expect(screen.getByText("Your purchase is restored.")).toBeOnTheScreen();
});

test("restoring without a subscription says so", async () => {
  await openUpgradeSheet();

  await press("Restore purchase");

  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

test("a store without offers is reported as unavailable", async () => {
  const adapters = createFakeAdapters();
  adapters.billing.offers = [];

  await openUpgradeSheet(adapters);

  expect(screen.getByText("Purchases are not available right now.")).toBeOnTheScreen();
});
