import { act, fireEvent, screen } from "@testing-library/react-native";

import type { UserServices } from "@/services/userServices";
import { createLongLesson } from "@test/listening";
import { advanceApp, press, renderApp, setOnline } from "@test/renderApp";

/** Launches the app with a lesson that was paused at `positionSec` a moment ago. */
async function renderHome(
  positionSec = 21,
  seedMore?: (services: UserServices) => Promise<unknown>,
) {
  const app = await renderApp({
    async seed(services) {
      await services.lessons.savePosition(await createLongLesson(services), positionSec);
      await seedMore?.(services);
    },
  });
  return { ...app, player: app.adapters.lessonPlayer };
}

async function renderPlayer(...parameters: Parameters<typeof renderHome>) {
  const app = await renderHome(...parameters);
  await press(/^Continue listening/);
  return app;
}

function getCurrentLine() {
  return screen.getByRole("button", { selected: true, name: /\.$/ });
}

test("Continue listening opens the Player at the saved position", async () => {
  const { player } = await renderPlayer();

  expect(player).toMatchObject({ isPlaying: true, positionSec: 21 });
  expect(screen.getByRole("heading", { name: "blunt" })).toBeOnTheScreen();
});

test("the highlighted line follows playback", async () => {
  await renderPlayer(29);

  await advanceApp(2000);

  expect(getCurrentLine()).toHaveTextContent("Moving on.");
});

test("tapping a line plays from it", async () => {
  const { player } = await renderPlayer();

  await press("Thanks for being candid.");

  expect(player.positionSec).toBe(40);
});

test("the transcript stops following while the learner scrolls", async () => {
  await renderPlayer(29);

  fireEvent(screen.getByTestId("transcript"), "scrollBeginDrag");
  await advanceApp(2000);

  expect(screen.getByRole("button", { name: "Back to current line" })).toBeOnTheScreen();
});

test("the transcript follows again after the learner stops scrolling", async () => {
  await renderPlayer();
  fireEvent(screen.getByTestId("transcript"), "scrollBeginDrag");

  await advanceApp(20_000);

  expect(screen.queryByRole("button", { name: "Back to current line" })).toBeNull();
});

test("the transcript follows again as soon as the learner seeks", async () => {
  await renderPlayer();
  fireEvent(screen.getByTestId("transcript"), "scrollBeginDrag");

  await press("Forward 15 seconds");

  expect(screen.queryByRole("button", { name: "Back to current line" })).toBeNull();
});

test("an answer is concealed until it is spoken", async () => {
  await renderPlayer();

  expect(screen.getAllByRole("button", { name: "Hidden answer" })).toHaveLength(2);
});

test("nothing in the Player names the answer of an open question", async () => {
  await renderPlayer(61);
  await press("Lesson parts");

  expect(screen.getByText("Fill the gap. That was a ____ reply.")).toBeOnTheScreen();
  expect(screen.queryByText(/blunt/i)).toBeNull();
  expect(screen.queryByLabelText(/blunt/i)).toBeNull();
});

test("the mini player does not name the answer of an open question", async () => {
  await renderPlayer(61);

  await press("Close player");

  expect(screen.getByRole("button", { name: /^Open player/ })).not.toHaveTextContent(/blunt/i);
});

test.each([
  ["Back 15 seconds", 6],
  ["Forward 15 seconds", 36],
  ["Previous word", 10],
  ["Next word", 30],
  ["Repeat line", 20],
])("%s moves from 21 s to %d s", async (buttonName, expectedSec) => {
  const { player } = await renderPlayer();

  await press(buttonName);

  expect(player.positionSec).toBe(expectedSec);
});

test("a screen reader can adjust the scrubber", async () => {
  const { player } = await renderPlayer();

  const nativeEvent = { actionName: "increment" };
  fireEvent(screen.getByLabelText("Position"), "accessibilityAction", { nativeEvent });
  await advanceApp();

  expect(player.positionSec).toBe(36);
});

test("the sleep timer shows the time that is left", async () => {
  await renderPlayer();

  await press("Sleep timer, off");
  await press("5 minutes", "radio");

  expect(screen.getByRole("button", { name: "Sleep timer, 5 min" })).toBeOnTheScreen();
});

test("leaving the Player keeps the lesson playing in the mini player", async () => {
  const { player } = await renderPlayer();

  await press("Close player");

  expect(player.isPlaying).toBe(true);
  expect(screen.getByText("Now: blunt")).toBeOnTheScreen();
});

test("opening the Player from the mini player leaves a paused lesson paused", async () => {
  const { player } = await renderPlayer();
  await press("Pause");
  await press("Close player");

  await press(/^Open player/);

  expect(player.isPlaying).toBe(false);
});

test("offline, the Player says that it needs a connection, and Retry plays", async () => {
  const { adapters, player } = await renderHome();
  await setOnline(adapters, false);
  await press(/^Continue listening/);
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();

  await setOnline(adapters, true);
  await press("Retry");

  expect(player.isPlaying).toBe(true);
});

test("with an expired session, signing in from the Player resumes the lesson", async () => {
  const { server, player } = await renderHome();
  server.expiredTokens.add("learner");
  await press(/^Continue listening/);
  expect(screen.getByText("Sign-in needed")).toBeOnTheScreen();

  server.expiredTokens.clear();
  await press("Sign in");

  expect(player).toMatchObject({ isPlaying: true, positionSec: 21 });
});

test("a lesson that is deleted on the server shows that it is gone", async () => {
  const { adapters, server } = await renderPlayer();
  const learner = server.getLearner("learner");
  for (const id of learner.lessons.keys())
    learner.updateRow(learner.lessons, id, { isDeleted: true });

  act(() => [false, true].forEach((isForeground) => adapters.appLifecycle.emit(isForeground)));
  await advanceApp();

  expect(screen.getByText("This lesson isn't here")).toBeOnTheScreen();
});

test("the summary starts a practice round with the lesson's words", async () => {
  await renderPlayer(99);
  await advanceApp(1000);

  await press("Practise these words");

  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

test("the summary plays the next unplayed lesson", async () => {
  const { player } = await renderPlayer(99, createLongLesson);
  await advanceApp(1000);

  await press(/^Play next lesson/);

  expect(player).toMatchObject({ isPlaying: true, positionSec: 0 });
});

test("the default speed in Settings applies to the next playback", async () => {
  const { player } = await renderHome();
  await press("Settings");
  await press("1.5×", "radio");
  await press("Back");

  await press("Play");

  expect(player.speed).toBe(1.5);
});
