import type { SqlExecutor } from "@/platform/adapters";

/** Never edit a released script. Append one: `PRAGMA user_version` counts those that have run. */
const MIGRATION_SCRIPTS = [
  `
  CREATE TABLE words (
    id TEXT PRIMARY KEY,
    is_deleted INTEGER NOT NULL,
    has_definition INTEGER NOT NULL,
    needs_enrichment INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL,
    created_local_date TEXT NOT NULL,
    normalized TEXT NOT NULL,
    search_word TEXT NOT NULL,
    search_meaning TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX words_by_creation ON words (is_deleted, created_at_ms DESC, normalized, id);
  CREATE INDEX words_by_search_text ON words (is_deleted, search_word, search_meaning, id);
  CREATE INDEX words_unreviewable ON words (id) WHERE is_deleted OR NOT has_definition;
  CREATE INDEX words_needing_enrichment ON words (id) WHERE needs_enrichment;

  CREATE TABLE schedules (
    word_id TEXT PRIMARY KEY,
    stage TEXT NOT NULL,
    due_date TEXT NOT NULL,
    lapses INTEGER NOT NULL,
    schedule TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX schedules_by_due_date ON schedules (due_date, stage, lapses);
  CREATE INDEX schedules_by_stage ON schedules (stage, due_date);
  CREATE INDEX schedules_by_learned_date ON schedules (schedule ->> '$.learnedDates[#-1]');

  CREATE TABLE stale_schedules (word_id TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE review_events (
    word_id TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    at_ms INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    target_event_id TEXT,
    PRIMARY KEY (word_id, id)
  ) WITHOUT ROWID;
  CREATE INDEX review_events_by_date ON review_events (local_date, type);

  CREATE TABLE enrichment_attempts (
    word_id TEXT PRIMARY KEY,
    failure_count INTEGER NOT NULL,
    next_attempt_at_ms INTEGER
  ) WITHOUT ROWID;

  CREATE TABLE lessons (
    id TEXT PRIMARY KEY,
    is_deleted INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL,
    record TEXT NOT NULL
  );

  CREATE TABLE lesson_transcripts (lesson_id TEXT PRIMARY KEY, lines TEXT NOT NULL);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    operation_id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    row_id TEXT NOT NULL,
    operation TEXT NOT NULL
  );

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    word_id TEXT NOT NULL,
    channel TEXT NOT NULL,
    fire_at_ms INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    local_time TEXT NOT NULL,
    delivered INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE import_batches (
    id TEXT PRIMARY KEY,
    file_name TEXT NOT NULL,
    found INTEGER NOT NULL,
    added INTEGER NOT NULL,
    at TEXT NOT NULL
  );

  CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  `,
];

/** Runs the pending scripts. The caller provides the transaction. */
export async function migrateDatabase(
  sql: SqlExecutor,
  scripts: string[] = MIGRATION_SCRIPTS,
): Promise<void> {
  const [row] = await sql.query<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > scripts.length) {
    throw new Error(`Database version ${version} is above supported version ${scripts.length}`);
  }
  // Setting user_version is a write, which would keep the app from opening on a full disk.
  if (version === scripts.length) return;
  for (const script of scripts.slice(version)) await sql.execute(script);
  await sql.execute(`PRAGMA user_version = ${scripts.length}`);
}
