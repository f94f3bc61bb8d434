import { readNotes, readTexts } from "./readFile";

test.each(["Spanish", "Español", "Spanish word"])(
  "a column named %j is not the word column",
  (label) => {
    expect(readTexts(`${label},Meaning\nactual,current\nred,network`)).toEqual([
      "current",
      "network",
    ]);
  },
);

test("a not-equal sign ends the word and stays in the note", () => {
  expect(
    readNotes("1. eventually ≠ éventuellement\n2. library ≠ librairie → bibliothèque"),
  ).toEqual({
    eventually: "≠ éventuellement",
    library: "≠ librairie → bibliothèque",
  });
});

test.each(["Real meaning", "Correct translation", "Significado real"])(
  "the note comes from the column named %j",
  (label) => {
    expect(readNotes(`English,Looks like,${label}\ncarpet,carpeta,alfombra`)).toEqual({
      carpet: "alfombra",
    });
  },
);
