import { randomUUID } from "node:crypto";

import { addWords, openSession } from "@test/session";

test("a server restored from a backup gets the device's words, edits and reviews back", async () => {
  const { server, services } = await openSession();
  const [wordId] = await addWords(services, "blunt");
  await services.words.updateWord(wordId!, { note: "from a meeting" });
  await services.reviews.recordAnswer(wordId!, "knew");
  await services.synchronizer.synchronize();
  server.learners.clear();
  server.epoch = randomUUID();

  await services.synchronizer.synchronize();

  const learner = server.getLearner("learner");
  expect(learner.words.get(wordId!)?.note).toBe("from a meeting");
  expect(learner.reviewEvents.size).toBe(1);
});
