import { EXPECTED_TEXTS } from "./expectedWords";
import { readTexts } from "./readFile";

describe("the English column is the word column", () => {
  test.each([
    ["Russian first", "откровенный - candid\nтерпеть - put up with\nпроцветать - thrive"],
    ["Russian phrases first", "очень честный - candid\nмириться с - put up with\nцвести - thrive"],
    ["Spanish first", "sincero;candid\naguantar;put up with\nprosperar;thrive"],
    ["German first", "ehrlich;candid\nertragen;put up with\nWachstum;thrive"],
    ["French first", "franc,candid\nsubir,put up with\ngrandir,thrive"],
    ["Indonesian first", "jujur - candid\nmenahan - put up with\nberkembang - thrive"],
    [
      "an English translation column",
      "Palabra,Traducción al inglés\nsincero,candid\naguantar,put up with\nprosperar,thrive",
    ],
    [
      "a Word column in another language",
      "Word,English\nszczery,candid\nznosić,put up with\nkwitnąć,thrive",
    ],
    [
      "a header in an unknown language",
      "Neno,Maana\ncandid,wazi\nput up with,vumilia\nthrive,stawi",
    ],
    [
      "a language column",
      "candid,English,honest,C1\nput up with,English,accept,B2\nthrive,English,grow,C1",
    ],
    ["categories first", "Work,candid\nWork,put up with\nWork,thrive"],
  ])("%s", (_name, text) => {
    expect(readTexts(text)).toEqual(EXPECTED_TEXTS);
  });
});

describe("a very short file gives its English column", () => {
  test.each([
    ["known words with a foreign ending", "panen,harvest\nadil,fair", ["harvest", "fair"]],
    [
      "a foreign phrase with an English token",
      "quedarse sin,run out\nposponer,put off",
      ["run out", "put off"],
    ],
    [
      "a shared spelling beside foreign ones",
      "but,goal\ntâche,task\nfoule,crowd",
      ["goal", "task", "crowd"],
    ],
    ["Indonesian spellings", "menghabiskan,to spend\nmalas,lazy", ["to spend", "lazy"]],
    [
      "rare words before their synonyms",
      "alacrity,speed\ncalumny,lie\nperfidy,betrayal",
      ["alacrity", "calumny", "perfidy"],
    ],
    [
      "a word label in the learner's language",
      "Palavra,Tradução\nprazo,deadline\nmeta,goal",
      ["deadline", "goal"],
    ],
    [
      "a Word column before a Translation column",
      "Word,Translation\nprazo,deadline\nmeta,goal",
      ["deadline", "goal"],
    ],
    [
      "a Word column of loanwords",
      "Word,Meaning\nimbroglio,mess\nersatz,fake",
      ["imbroglio", "ersatz"],
    ],
    [
      "two translations after commas",
      "reliable, fiable, confiable\ntough, duro, fuerte",
      ["reliable", "tough"],
    ],
    [
      "a capitalised first row",
      "Deadline,Plazo\nwage,sueldo\ndebt,deuda\nstaff,personal",
      ["deadline", "wage", "debt", "staff"],
    ],
    [
      "a title above three columns",
      "Unit 3\nsalario,wage,It is low.\nduro,tough,It was tough.",
      ["wage", "tough"],
    ],
    ["one flashcard", "umbral\tthreshold", ["threshold"]],
    ["two Quizlet cards on one line", "achieve,lograr;deadline,plazo", ["achieve", "deadline"]],
  ])("%s", (_name, text, expectedTexts) => {
    expect(readTexts(text)).toEqual(expectedTexts);
  });
});

test("rare English words stay the word column beside common synonyms", () => {
  const text = "obsequious,humble\nquixotic,idealistic\nabjure,reject";

  expect(readTexts(text)).toEqual(["obsequious", "quixotic", "abjure"]);
});
