import { getAllReviewEvents } from "@/storage/reviewEventRepository";
import { createLesson, openSession } from "@test/session";

test("a word that shares another word's chapter gets its Listened event", async () => {
  const { server, services } = await openSession();
  const lessonId = await createLesson(services, ["blunt", "thrive", "thrives"]);
  const learner = server.getLearner("learner");
  const { words, wordIds } = learner.lessons.get(lessonId)!;
  learner.updateRow(learner.lessons, lessonId, { words: words.slice(0, 2) });
  await services.synchronizer.synchronize();

  await services.lessons.completeLesson(lessonId);

  const events = await services.database.read(getAllReviewEvents);
  expect(events.map((event) => event.wordId).sort()).toEqual([...wordIds].sort());
});
