import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { launchApp, press, renderApp } from "@test/renderApp";
import { addWords } from "@test/session";

function setLaunchUrl(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

test("a Live Activity's link opens its Review card from a cold start", async () => {
  await renderApp({
    async seed(services) {
      const [, wordId] = await addWords(services, "blunt", "candid");
      setLaunchUrl(`earword://review?wordIds=${wordId}`);
    },
  });

  expect(screen.getByText("candid")).toBeOnTheScreen();
  expect(screen.queryByText("blunt")).toBeNull();
});

test("a link that launches a signed-out app opens after sign-in", async () => {
  setLaunchUrl("earword://licences");
  await launchApp();

  await press("Sign in");

  expect(screen.getByRole("heading", { name: "Licences" })).toBeOnTheScreen();
});

test.each(["signin?code=abc&state=def", "words/%E0%A4%A", "no/such/screen"])(
  "the link earword://%s opens Home",
  async (path) => {
    setLaunchUrl(`earword://${path}`);

    await renderApp();

    expect(screen.getByText("Save your first word")).toBeOnTheScreen();
  },
);

test.each([
  "review?wordIds",
  "create-lesson?wordIds=a&wordIds=%",
  "words/unknown/edit",
  "lessons/unknown",
  "topics/unknown",
])("the link earword://%s opens a screen that leads back to Home", async (path) => {
  setLaunchUrl(`earword://${path}`);
  await renderApp();

  await press(/^(Back|Close)$/);

  expect(screen.getByText("Save your first word")).toBeOnTheScreen();
});
