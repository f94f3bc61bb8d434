import { buildTable } from "./columns";
import { getLabelRole, isWordRole } from "./labels";
import { getMatchRatio, MAX_COLUMN_COUNT, SAMPLE_SIZE } from "./sampling";
import { type WordFile, WordFileError } from "./types";

type JsonObject = Record<string, unknown>;

const MAX_DEPTH = 6;

const JSON_START = /^\s*(?:\[\s*["{[\]]|\{\s*["}])/;

/** Returns null when `text` does not start like JSON. JSON Lines is read as an array. */
export function readJson(text: string): WordFile | null {
  if (!JSON_START.test(text)) return null;
  const items = collectItems(parseJson(text), 0);
  const keys = items.slice(0, SAMPLE_SIZE).filter(isObject).flatMap(Object.keys);
  const header = [...new Set(keys)].slice(0, MAX_COLUMN_COUNT);
  const wordKeyIndex = Math.max(0, header.map(getLabelRole).findIndex(isWordRole));
  const rows = items.map((item, index) => {
    const leadingCells = Array<string>(wordKeyIndex).fill("");
    const values = isObject(item)
      ? header.map((key) => item[key])
      : [...leadingCells, ...[item].flat()];
    return { lineNumber: index + 1, cells: values.map(formatValue) };
  });
  return { tables: [buildTable(header, rows)], skippedRows: [] };
}

function parseJson(text: string): unknown {
  const isJsonLines = /^\s*\{.*\}[ \t]*\n\s*\{/.test(text);
  try {
    return JSON.parse(isJsonLines ? `[${text.replace(/\}[ \t]*\n\s*\{/g, "},{")}]` : text);
  } catch {
    throw new WordFileError("invalid_json");
  }
}

/** Finds the words below wrappers such as {"topics": [{"title": "Work", "words": [...]}]}. */
function collectItems(value: unknown, depth: number): unknown[] {
  if (depth > MAX_DEPTH) return [];
  if (Array.isArray(value)) {
    return value.flatMap((item) =>
      isObject(item) && !hasWordField(item) ? collectItems(item, depth + 1) : [item],
    );
  }
  if (!isObject(value)) return [];
  const entries = Object.entries(value);
  // In {"term": "a period", "candid": "honest"} the keys are the words themselves.
  const labelRatio = getMatchRatio(entries, ([key]) => getLabelRole(key) !== null);
  if (labelRatio > 0.5 && hasWordField(value)) return [value];

  const lists = entries.filter(([key, child]) => isWordList(key, child));
  const labelledLists = lists.filter(([key]) => isWordRole(getLabelRole(key)));
  if (lists.length > 0) {
    const selectedLists = labelledLists.length > 0 ? labelledLists : lists;
    return selectedLists.flatMap(([, child]) => collectItems(child, depth + 1));
  }
  if (depth > 0 && labelRatio >= 0.5) return [value];
  return entries.map(([word, child]) => (isObject(child) ? { word, ...child } : [word, child]));
}

function hasWordField(object: JsonObject): boolean {
  return Object.keys(object).some(
    (key) => typeof object[key] === "string" && isWordRole(getLabelRole(key)),
  );
}

function isWordList(key: string, value: unknown): boolean {
  if (typeof value !== "object" || value === null) return false;
  const role = getLabelRole(key);
  if (isWordRole(role)) return true;
  if (!Array.isArray(value)) {
    return Object.values(value).every((child) => typeof child === "object");
  }
  return role === null || (role === "metadata" && value.some(isObject));
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function formatValue(value: unknown): string {
  return [value]
    .flat()
    .filter((part) => typeof part === "string" || typeof part === "number")
    .join("; ");
}
