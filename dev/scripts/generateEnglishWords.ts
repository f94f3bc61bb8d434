// Prints src/data/englishWords.json: the dictionary's headwords and its defining vocabulary.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { Entry } from "@/api/types";

const ENTRIES_DIRECTORY = "server/earword/dictionary/entries";
/** Keeps the basic words that have no entry, and drops names and rare forms. */
const MIN_DEFINITION_USE_COUNT = 3;

const entries = readdirSync(ENTRIES_DIRECTORY)
  .flatMap((fileName) => readFileSync(join(ENTRIES_DIRECTORY, fileName), "utf8").trim().split("\n"))
  .map((line) => JSON.parse(line) as Entry);

const words = new Set(entries.map((entry) => entry.headword.toLowerCase()));
const useCounts = new Map<string, number>();
for (const { definition } of entries.flatMap((entry) => entry.senses)) {
  for (const token of definition.match(/\b[a-z]{3,}\b/g) ?? []) {
    const useCount = (useCounts.get(token) ?? 0) + 1;
    useCounts.set(token, useCount);
    if (useCount >= MIN_DEFINITION_USE_COUNT) words.add(token);
  }
}
console.log(JSON.stringify([...words].sort(), null, 2));
