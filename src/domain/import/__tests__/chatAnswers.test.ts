import { EXPECTED_NOTES, EXPECTED_TEXTS } from "./expectedWords";
import { readNotes, readTexts } from "./readFile";

describe("a chat answer gives each word its note", () => {
  test.each([
    ["bold words without a separator", "**candid** honest\n**put up with** accept"],
    ["keycap emoji as numbers", "1️⃣ candid - honest\n2️⃣ put up with - accept"],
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
    ["a closing tip", "- candid: honest\n- put up with: accept\n\n**Quick tip:** review daily."],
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
  ])("%s", (_name, text) => {
    expect(readNotes(text)).toEqual(EXPECTED_NOTES);
  });
});

describe("a chat answer gives only its words", () => {
  test.each([
    [
      "a wrapped introduction",
      "These are the words that I met this week, just for my\nown use.\n\n- candid\n- put up with\n- thrive",
    ],
    [
      "paragraphs with examples",
      "**Candid** (adj.)\nHonest\n*She was candid.*\n\n**Put up with**\nTo accept it.\n\n**Thrive**\nTo grow well\n*Plants thrive.*",
    ],
    [
      "instructions below a code block",
      "```\ncandid\nput up with\nthrive\n```\n- Save as CSV\n- Import it",
    ],
    ["checkboxes and emoji", "- [ ] candid\n- [x] put up with\n- ✅ thrive 🌱"],
  ])("%s", (_name, text) => {
    expect(readTexts(text)).toEqual(EXPECTED_TEXTS);
  });
});
