import { readNotes, readTexts } from "./readFile";

const EXPECTED_NOTES = { candid: "honest", "put up with": "accept" };
const EXPECTED_TEXTS = ["candid", "put up with", "thrive"];

describe("spreadsheets give each word its note", () => {
  test.each([
    ["commas", "word,meaning\ncandid,honest\nput up with,accept"],
    ["semicolons and CRLF", "Word;Meaning\r\ncandid;honest\r\n;\r\nput up with;accept\r\n"],
    ["tabs and CR", "candid\thonest\rput up with\taccept\r"],
    ["pipes", "candid | honest\nput up with | accept"],
    ["quotes", '"Word","Meaning"\n"candid","honest"\n"put up with","accept"'],
    ["spaces after commas", "candid, honest\nput up with, accept"],
    ["Excel's sep directive", "sep=;\ncandid;honest\nput up with;accept"],
    ["title rows", "Interview prep,,\n,,\nNo.,Term,Note\n1,candid,honest\n2,put up with,accept"],
    ["a title and no header", "Interview prep,\n,\ncandid,honest\nput up with,accept"],
    ["metadata rows", "Author,Ana\nDate,Monday\nWord,Meaning\ncandid,honest\nput up with,accept"],
    ["words in the last column", "Definition,Level,Word\nhonest,C1,candid\naccept,B2,put up with"],
    ["row numbers and no header", "1,candid,honest\n2,put up with,accept"],
    ["parts of speech and no header", "candid,adj,honest\nput up with,phrasal verb,accept"],
    ["a Spanish header", "Palabra;Significado\ncandid;honest\nput up with;accept"],
    ["a Russian header", "Слово;Перевод\ncandid;honest\nput up with;accept"],
    ["a Chinese header", "单词,释义\ncandid,honest\nput up with,accept"],
    [
      "compound labels",
      "Word Type,English Word,Simple Meaning\na,candid,honest\nv,put up with,accept",
    ],
    ["a repeated header", "word,meaning\ncandid,honest\nword,meaning\nput up with,accept"],
    [
      "section rows",
      "word,meaning\nAdjectives,\ncandid,honest\nPhrasal verbs,\nput up with,accept",
    ],
    [
      "Anki directives",
      '#separator:Semicolon\n#guid column:1\nab;<i>candid</i>;honest\ncd;"put&nbsp;up with [sound:a.mp3]";accept',
    ],
    [
      "Anki cloze notes",
      "#separator:tab\nBe {{c1::candid}} with me.\thonest\nI {{c1::put up with::verb}} it.\taccept",
    ],
    ["two lists side by side", "Word,Meaning,,Word,Meaning\ncandid,honest,,put up with,accept"],
    ["a total row", "word,meaning\ncandid,honest\nput up with,accept\nTotal,2"],
    ["Quizlet cards on one line with dashes", "candid - honest;put up with - accept;"],
    ["Quizlet cards on one line", "candid,honest;put up with,accept;"],
    [
      "Google Translate",
      "English,French,candid,honest\nFrench,English,accept,put up with\nFrench,German,chat,Katze",
    ],
    [
      "localised Google Translate",
      "inglés,español,candid,honest\nespañol,inglés,accept,put up with",
    ],
  ])("%s", (_name, text) => {
    expect(readNotes(text)).toEqual(EXPECTED_NOTES);
  });
});

describe("lists and chat answers give each word its note", () => {
  test.each([
    ["dashes", "candid – honest\nput up with - accept"],
    ["dashes without spaces", "candid—honest\nput up with—accept"],
    ["colons and equals signs", "candid: honest\nput up with = accept"],
    ["arrows", "• candid → honest\n• put up with -> accept"],
    ["parentheses", "1) candid (honest)\n2) put up with (accept)"],
    ["aligned columns", "candid        honest\nput up with   accept"],
    ["a header line", "Word - Meaning\ncandid - honest\nput up with - accept"],
    ["grammar and IPA", "candid /ˈkændɪd/ (adj.): honest\nput up with [phr v] – accept"],
    ["bold words without a separator", "**candid** honest\n**put up with** accept"],
    ["numbers inside emphasis", "**1. Candid** – honest\n\n**2. Put up with** – accept"],
    [
      "a preamble and a closing",
      "Sure thing\n\n1. *Candid*: honest\n2. `Put up with`: accept\n\nHappy learning",
    ],
    [
      "nested examples",
      "1. Candid – honest\n   - candid advice\n2. Put up with – accept\n   - put up with noise",
    ],
    [
      "labelled details",
      "1. **Candid**\n- **Meaning:** honest\n- **Example:** Be candid.\n2. **Put up with**\n- **Meaning:** accept",
    ],
    [
      "labelled records",
      "Word: candid\nDefinition: honest\n\nWord: put up with\nDefinition: accept",
    ],
    [
      "words as headings",
      "# Interviews\n## 1. Candid\nMeaning: honest\n## 2. Put up with\nMeaning: accept",
    ],
    [
      "category headings",
      "## Character\n- candid: honest\n\n**Daily life**\n- put up with: accept",
    ],
    [
      "numbered categories",
      "1. **Character**\n   - candid: honest\n2. **Daily life**\n   - put up with: accept",
    ],
    ["meanings on the next line", "1. candid\nhonest\n2. put up with\naccept"],
    ["questions and answers", "Q: candid\nA: honest\n\nQ: put up with\nA: accept"],
    ["card sides", "Front: candid\nBack: honest\n\nFront: put up with\nBack: accept"],
    ["a closing tip", "- candid: honest\n- put up with: accept\n\n**Quick tip:** review daily."],
    ["paragraphs of two lines", "candid\nhonest\n\nput up with\naccept"],
    [
      "front matter",
      "---\ntitle: Notes\nauthor: Ana\n---\n- candid: honest\n- put up with: accept",
    ],
    [
      "a Markdown table",
      "Enjoy\n\n| # | Term | Meaning |\n|:-|:-|:-|\n| 1 | **candid** | honest |\n| 2 | put up with | accept |",
    ],
    [
      "two Markdown tables",
      "Word | Meaning\n--- | ---\ncandid | honest\n\nMore\n\n| Meaning | Phrase |\n|-|-|\n| accept | put up with |",
    ],
    [
      "tips below a table",
      "| Word | Meaning |\n|-|-|\n| candid | honest |\n| put up with | accept |\n\nTips:\n- Review daily\n- Speak aloud",
    ],
    [
      "fenced CSV",
      "Here you go\n```csv\nword,meaning\ncandid,honest\nput up with,accept\n```\nAnything else",
    ],
    ["fenced JSON", 'Done:\n```json\n[["candid","honest"],["put up with","accept"]]\n```'],
    [
      "JSON objects",
      '[{"id":1,"definition":"honest","term":"candid"},{"id":2,"definition":"accept","term":"put up with"}]',
    ],
    ["a JSON map", '{"candid":"honest","put up with":"accept"}'],
    [
      "nested JSON",
      '{"title":"Work","tags":["b"],"topics":[{"name":"A","words":[{"word":"candid","meaning":"honest"},{"word":"put up with","meaning":"accept"}]}]}',
    ],
    [
      "JSON Lines",
      '{"word":"candid","meaning":"honest"}\n{"word":"put up with","meaning":"accept"}\n',
    ],
  ])("%s", (_name, text) => {
    expect(readNotes(text)).toEqual(EXPECTED_NOTES);
  });
});

describe("only the English words are offered", () => {
  test.each([
    ["one on each line", "candid\nput up with\n\nthrive.\n"],
    ["a header", "Word\ncandid\nput up with\nthrive"],
    ["a title", "My work vocabulary\ncandid\nput up with\nthrive"],
    ["a short title", "Interview prep\n\ncandid\nput up with\nthrive"],
    ["an underlined title", "Interview prep\n=====\nCandid\nPut up with\nThrive"],
    ["a comment line", "# saved on Monday\ncandid\nput up with\nthrive"],
    ["section labels", "Monday:\ncandid\nput up with\n\nTuesday:\nthrive"],
    ["one line with commas", "candid, put up with, thrive"],
    ["one line with semicolons", "candid; put up with; thrive"],
    [
      "a preamble before a line with commas",
      "Here are your words:\n\ncandid, put up with, thrive\n\nGood luck!",
    ],
    ["a label before a line with commas", "Words: candid, put up with, thrive"],
    [
      "a wrapped introduction",
      "These are the words that I met this week, just for my\nown use.\n\n- candid\n- put up with\n- thrive",
    ],
    [
      "one-line JSON with semicolons",
      '[["candid","a; b"],["put up with","c; d"],["thrive","e; f"]]',
    ],
    [
      "a CSV row that starts with a pipe",
      "word;note\ncandid;open\n| (bar |);sign\nput up with;accept\nthrive;grow",
    ],
    ["Russian phrases first", "очень честный - candid\nмириться с - put up with\nцвести - thrive"],
    ["a title above a header", "Interview prep\nWord\ncandid\nput up with\nthrive"],
    ["meanings in only some rows", "candid,honest\nput up with\nthrive"],
    [
      "paragraphs with examples",
      "**Candid** (adj.)\nHonest\n*She was candid.*\n\n**Put up with**\nTo accept it.\n\n**Thrive**\nTo grow well\n*Plants thrive.*",
    ],
    [
      "several translations after commas",
      "candid, sincero, franco\nput up with, aguantar, soportar\nthrive, prosperar, medrar",
    ],
    [
      "a part of speech before the meaning",
      "candid adj honest\nput up with v. accept\nthrive v. grow",
    ],
    [
      "an English translation column",
      "Palabra,Traducción al inglés\nsincero,candid\naguantar,put up with\nprosperar,thrive",
    ],
    [
      "instructions below a code block",
      "```\ncandid\nput up with\nthrive\n```\n- Save as CSV\n- Import it",
    ],
    [
      "a language column",
      "candid,English,honest,C1\nput up with,English,accept,B2\nthrive,English,grow,C1",
    ],
    [
      "Google Translate with an extra column",
      "English,Swahili,candid,wazi,\nSwahili,English,vumilia,put up with,\nEnglish,Swahili,thrive,stawi,",
    ],
    ["a title above a quoted empty row", 'Interview prep\n""\nword\ncandid\nput up with\nthrive'],
    ["trailing commas", "candid,\nput up with,\nthrive"],
    ["quoted lines", '"candid"\n"put up with"\n"thrive"'],
    ["checkboxes and emoji", "- [ ] candid\n- [x] put up with\n- ✅ thrive 🌱"],
    ["a JSON array", '["candid", "put up with", "thrive"]'],
    ["a JSON wrapper", '{"topic":"Work","words":["candid","put up with","thrive"]}'],
    [
      "definitions on alternate lines",
      "candid\nsaying what you really think\nput up with\nto accept something that is bad\nthrive\ndo well",
    ],
    ["a sentence below each word", "candid\nShe was candid.\nput up with\nthrive\nPlants thrive."],
    ["Chinese after a space", "candid adj. 坦率的\nput up with 忍受\nthrive v.茁壮成长"],
    ["Russian first", "откровенный - candid\nтерпеть - put up with\nпроцветать - thrive"],
    ["Spanish first", "sincero;candid\naguantar;put up with\nprosperar;thrive"],
    [
      "a Word column in another language",
      "Word,English\nszczery,candid\nznosić,put up with\nkwitnąć,thrive",
    ],
    [
      "a header in an unknown language",
      "Neno,Maana\ncandid,wazi\nput up with,vumilia\nthrive,stawi",
    ],
    ["German first", "ehrlich;candid\nertragen;put up with\nWachstum;thrive"],
    ["French first", "franc,candid\nsubir,put up with\ngrandir,thrive"],
    ["Indonesian first", "jujur - candid\nmenahan - put up with\nberkembang - thrive"],
    ["a category before its words", "Emotions: candid, put up with, thrive"],
    ["a column for each category", "Adjectives\tVerbs\ncandid\tput up with\n\tthrive"],
    ["a heading above a line with commas", "## Interviews\ncandid, put up with, thrive"],
    ["bullets on one line", "candid • put up with • thrive"],
    ["numbers on one line", "1. candid 2. put up with 3. thrive"],
    ["a total line", "1. candid\n2. put up with\n3. thrive\n\nTotal: 3 words"],
    ["categories first", "Work,candid\nWork,put up with\nWork,thrive"],
    ["an unclosed quote", 'word,meaning\ncandid,"honest\nput up with,accept\nthrive,"do well"'],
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

describe("a word that resembles a label or a title is kept", () => {
  test.each([
    ["term,a fixed period of time\ncandid,honest", ["term", "candid"]],
    ["topic: a subject\nlevel: flat", ["topic", "level"]],
    ["in other words\nbucket list\nmeaning", ["in other words", "bucket list", "meaning"]],
    ["word\nword\nEnglish", ["word", "english"]],
    ["agenda – a list\ndilemma – hard choice", ["agenda", "dilemma"]],
    ["candid,honest\nEnglish,a language\nthrive,grow", ["candid", "english", "thrive"]],
    ['{"term":"a period","candid":"honest"}', ["term", "candid"]],
    [
      "Work: job, labour, effort\nBlunt: direct, frank, rude\nBold: brave, daring",
      ["work", "blunt", "bold"],
    ],
    ["Outskirts: afueras, alrededores, periferia", ["outskirts"]],
    ["Total: complete\nCandid: honest", ["total", "candid"]],
    ["Candid\n\nThrive\n\nBlunt", ["candid", "thrive", "blunt"]],
    ["1. Candid\n2. Thrive\nBlunt\nDread", ["candid", "thrive", "blunt", "dread"]],
  ])("%j", (text, expectedTexts) => {
    expect(readTexts(text)).toEqual(expectedTexts);
  });
});

test("a capitalised line above each group of words is a heading", () => {
  expect(readTexts("Emotions\nelated\nwistful\n\nWork\ndeadline\nleverage")).toEqual([
    "elated",
    "wistful",
    "deadline",
    "leverage",
  ]);
});

test("several typed lines with commas are all words", () => {
  expect(readTexts("candid, blunt, thrive\ndread, imply")).toHaveLength(5);
});

test("a comma in a meaning does not start a column", () => {
  expect(readNotes("blunt – direct, rude\ncandid – open, honest")).toEqual({
    blunt: "direct, rude",
    candid: "open, honest",
  });
});

test("a note with unquoted commas stays whole", () => {
  expect(readNotes("word,meaning\nblunt,direct, not polite").blunt).toBe("direct, not polite");
});

test("every line of a list by category gives its words", () => {
  const text = "- **Emotions**: elated, wistful, anxious\n- **At the airport**: layover, jet lag";

  expect(readTexts(text)).toEqual(["elated", "wistful", "anxious", "layover", "jet lag"]);
});

test("rare English words stay the word column beside common synonyms", () => {
  const text = "obsequious,humble\nquixotic,idealistic\nabjure,reject";

  expect(readTexts(text)).toEqual(["obsequious", "quixotic", "abjure"]);
});

test("a short third column of a headerless TSV file is not part of the note", () => {
  expect(readNotes("candid\thonest\tadj\nthrive\tgrow\tverb").candid).toBe("honest");
});
