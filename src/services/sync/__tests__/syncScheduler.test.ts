import { countUnsyncedRows } from "@/storage/outboxRepository";
import { advanceTime, openSession } from "@test/session";

test("a change just before the app enters the background is pushed without a timer", async () => {
  const { adapters, services } = await openSession();
  await services.settings.update({ defaultSpeed: 1.5 });

  adapters.appLifecycle.emit(false);
  await advanceTime(0);

  expect(await services.database.read(countUnsyncedRows)).toBe(0);
});
