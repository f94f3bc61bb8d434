import type { Stage } from "../schedule";
import { selectLessonWords } from "../topicLesson";

test("New and unsaved words come before Learning and Learned words", () => {
  const stages: (Stage | null)[] = ["learned", "learning", null, "new"];

  const selectedStages = selectLessonWords(stages, (stage) => stage ?? undefined);

  expect(selectedStages).toEqual(["new", null, "learning", "learned"]);
});

test("a lesson takes the first ten words of equal priority", () => {
  const words = [..."abcdefghijkl"];

  expect(selectLessonWords(words, () => undefined).join("")).toBe("abcdefghij");
});
