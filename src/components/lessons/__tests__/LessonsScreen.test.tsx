import { act, fireEvent, screen } from "@testing-library/react-native";

import type { UserServices } from "@/services/userServices";
import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { advanceApp, openTab, press, renderApp, setOnline } from "@test/renderApp";
import { addWords, advanceTime, createLesson } from "@test/session";

import * as lessonLabels from "../lessonLabels";

const TITLE = "Blunt, candid and 1 more";

async function renderLessons(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab("Lessons");
  return app;
}

function renderFailedLesson(afterFailure?: (services: UserServices) => Promise<unknown>) {
  const adapters = createFakeAdapters();
  adapters.server.switches.failLessons = true;
  return renderLessons({
    adapters,
    async seed(services) {
      await createLesson(services);
      await afterFailure?.(services);
    },
  });
}

async function createDownloadedLesson(services: UserServices) {
  await services.downloads.requestDownloads([await createLesson(services)]);
  await advanceTime(0);
}

async function createTwoLessons(services: UserServices) {
  await createLesson(services);
  await createLesson(services, ["align", "imply", "refute"]);
}

test("without lessons, the screen leads to Create Lesson", async () => {
  await renderLessons({});

  await press("Create your first lesson");

  expect(screen.getByRole("button", { name: "Generate" })).toBeOnTheScreen();
});

test("acceptance check 9: a failed lesson shows Failed, and Remove keeps its words", async () => {
  const { server } = await renderLessons({
    seed: (services) => addWords(services, "blunt", "candid", "thrive"),
  });
  server.switches.failLessons = true;
  await press("New lesson");
  for (const text of ["blunt", "candid", "thrive"]) await press(new RegExp(text), "checkbox");
  await press("Generate");
  expect(screen.getByText("Generating · recording audio")).toBeOnTheScreen();

  await advanceApp(3000);
  expect(screen.getByText("Failed · Audio failed")).toBeOnTheScreen();

  await press("Remove");
  expect(screen.getByText("No lessons yet")).toBeOnTheScreen();
  await openTab("Words");
  expect(screen.getByPlaceholderText("Search 3 words")).toBeOnTheScreen();
});

describe("Retry of a failed lesson", () => {
  test("generates it again", async () => {
    const { server } = await renderFailedLesson();
    server.switches.failLessons = false;

    await press("Retry");
    await advanceApp(3000);

    expect(screen.getByRole("button", { name: "3 words · 0:12" })).toHaveTextContent(/Ready$/);
  });

  test("opens Create Lesson with the rest when under three words are left", async () => {
    await renderFailedLesson(({ words }) => words.deleteWord(words.getWordId("blunt")));

    await press("Retry");

    expect(screen.getByText("Choose at least 1 more word")).toBeOnTheScreen();
  });

  test("opens the upgrade sheet at the weekly limit", async () => {
    const { adapters } = await renderFailedLesson();
    const sendRequest = adapters.http.fetch;
    adapters.http.fetch = async (request, options) =>
      request.url.endsWith("/retry")
        ? Response.json({ code: "lesson_limit_reached" }, { status: 402 })
        : sendRequest(request, options);
    expect(screen.queryByText("Earword Premium")).toBeNull();

    await press("Retry");

    expect(screen.getByText("Earword Premium")).toBeOnTheScreen();
  });

  test("says so when there is no connection", async () => {
    const { adapters } = await renderFailedLesson();
    await setOnline(adapters, false);

    await press("Retry");

    expect(screen.getByText("No connection. Check it and try again.")).toBeOnTheScreen();
  });
});

test("a started lesson shows the time left, and a finished one shows Played", async () => {
  await renderLessons({
    async seed(services) {
      await services.lessons.savePosition(await createLesson(services), 5);
      await services.lessons.completeLesson(await createLesson(services));
    },
  });

  expect(screen.getByText("3 words · 0:07 left")).toBeOnTheScreen();
  expect(screen.getByText("3 words · Played")).toBeOnTheScreen();
});

test("offline, only a lesson that is not downloaded needs a connection", async () => {
  const { adapters } = await renderLessons({
    async seed(services) {
      await createDownloadedLesson(services);
      await createLesson(services);
    },
  });

  await setOnline(adapters, false);

  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  expect(screen.getByText(/Downloaded$/)).toBeOnTheScreen();
});

test("with Wi-Fi only, a download on mobile data says that it waits", async () => {
  const adapters = createFakeAdapters();
  adapters.networkMonitor.setState({ isCellular: true });
  await renderApp({ adapters, seed: createLesson });
  await press("Settings");
  fireEvent(screen.getByLabelText("Wi-Fi only"), "valueChange", true);
  await press("Back");

  await press(`Download: ${TITLE}`);

  expect(screen.getByText("Waiting for Wi-Fi")).toBeOnTheScreen();
});

test("deleting a lesson asks first", async () => {
  await renderLessons({ seed: createLesson });

  fireEvent(screen.getByText(TITLE), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  expect(screen.getByText("Delete this lesson?")).toBeOnTheScreen();
  await press("Delete");

  expect(screen.getByText("No lessons yet")).toBeOnTheScreen();
});

test("removing a download returns the lesson to Ready", async () => {
  await renderLessons({ seed: createDownloadedLesson });

  await press(`Remove download: ${TITLE}`);
  await press("Remove");

  expect(screen.getByText(/Ready$/)).toBeOnTheScreen();
});

test("Download all downloads every ready lesson", async () => {
  await renderLessons({ seed: createTwoLessons });

  await press("Download all");

  expect(screen.getByText("2 of 2 downloaded")).toBeOnTheScreen();
});

test("Stop downloads cancels every request", async () => {
  const { adapters } = await renderLessons({ seed: createTwoLessons });
  adapters.fileStore.isHolding = true;
  await press("Download all");

  await press("Stop downloads");

  expect(screen.getAllByText(/Ready$/)).toHaveLength(2);
});

test("a download re-renders only its own row", async () => {
  const { adapters } = await renderLessons({ seed: createTwoLessons });
  adapters.fileStore.isHolding = true;
  const labelSpy = jest.spyOn(lessonLabels, "describeReadyLesson");

  await press(`Download: ${TITLE}`);
  act(() => adapters.fileStore.releaseDownloads());
  await advanceApp();

  expect(new Set(labelSpy.mock.calls.map(([lesson]) => lesson.title))).toEqual(new Set([TITLE]));
  labelSpy.mockRestore();
});

test("Home shows the latest lessons", async () => {
  await renderApp({ seed: createDownloadedLesson });

  expect(screen.getByRole("button", { name: "3 words · 0:12" })).toHaveTextContent(/Downloaded$/);
});

test("Clear downloads in Settings frees the storage", async () => {
  await renderApp({ seed: createDownloadedLesson });
  await press("Settings");
  expect(screen.getByText("1 lesson")).toBeOnTheScreen();

  await press("Clear downloads");
  await press("Clear");

  expect(screen.getByText("0 B")).toBeOnTheScreen();
});
