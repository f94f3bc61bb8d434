-- A learner's database as release 1.0.0 stores it. Never edit this file: when a test that
-- opens it fails, append a script to migrations.ts.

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

INSERT INTO words VALUES ('4263e764-a69b-5d6a-97a5-7a0a87114fed', 1, 0, 0, 1799668800000, '2027-01-11', 'leverage', 'leverage', 'from a meeting', '{"id":"4263e764-a69b-5d6a-97a5-7a0a87114fed","text":"leverage","source":"import","gloss":null,"note":"from a meeting","senseIndex":0,"editedDefinition":null,"editedExamples":null,"entry":null,"enrichStatus":"pending","spellingSuggestions":[],"createdAt":"2027-01-11T12:00:00.000Z","createdLocalDate":"2027-01-11","updatedAt":"2027-01-11T12:00:00.000Z","isDeleted":true}');
INSERT INTO words VALUES ('cd6579a2-d38a-56b5-aa42-a17cea23a811', 0, 1, 0, 1799668800000, '2027-01-11', 'blunt', 'blunt', 'a sample adjective meaning of blunt', '{"text":"blunt","source":"manual","gloss":null,"note":null,"senseIndex":0,"createdAt":"2027-01-11T12:00:00.000Z","createdLocalDate":"2027-01-11","id":"cd6579a2-d38a-56b5-aa42-a17cea23a811","editedDefinition":null,"editedExamples":null,"entry":{"headword":"blunt","source":"dictionary","senses":[{"partOfSpeech":"adjective","definition":"a sample adjective meaning of blunt","examples":["This sample sentence contains blunt.","Here is blunt in another sentence."],"collocations":["really blunt"],"usageNote":null,"dialogue":[],"phonemes":null,"ipa":"ˈsæmpəl"},{"partOfSpeech":"noun","definition":"a sample noun meaning of blunt","examples":["This sample sentence contains blunt.","Here is blunt in another sentence."],"collocations":["really blunt"],"usageNote":null,"dialogue":[],"phonemes":null,"ipa":"ˈsæmpəl"}],"forms":["blunt"]},"enrichStatus":"ready","spellingSuggestions":[],"updatedAt":"2027-01-11T12:00:00.000Z","isDeleted":false}');
INSERT INTO words VALUES ('4dc5d226-bb71-5cea-a5ee-9eff28fa80af', 0, 1, 0, 1799668800000, '2027-01-11', 'thrive', 'thrive', 'a sample adjective meaning of thrive', '{"text":"thrive","source":"manual","gloss":null,"note":null,"senseIndex":0,"createdAt":"2027-01-11T12:00:00.000Z","createdLocalDate":"2027-01-11","id":"4dc5d226-bb71-5cea-a5ee-9eff28fa80af","editedDefinition":null,"editedExamples":null,"entry":{"headword":"thrive","source":"dictionary","senses":[{"partOfSpeech":"adjective","definition":"a sample adjective meaning of thrive","examples":["This sample sentence contains thrive.","Here is thrive in another sentence."],"collocations":["really thrive"],"usageNote":null,"dialogue":[],"phonemes":null,"ipa":"ˈsæmpəl"},{"partOfSpeech":"noun","definition":"a sample noun meaning of thrive","examples":["This sample sentence contains thrive.","Here is thrive in another sentence."],"collocations":["really thrive"],"usageNote":null,"dialogue":[],"phonemes":null,"ipa":"ˈsæmpəl"}],"forms":["thrive"]},"enrichStatus":"ready","spellingSuggestions":[],"updatedAt":"2027-01-11T12:00:00.000Z","isDeleted":false}');
INSERT INTO words VALUES ('7251c7fb-581d-5d44-88db-2774b4c6970f', 0, 0, 1, 1799668804000, '2027-01-11', 'resilient', 'resilient', '', '{"id":"7251c7fb-581d-5d44-88db-2774b4c6970f","text":"resilient","source":"manual","gloss":null,"note":null,"senseIndex":0,"editedDefinition":null,"editedExamples":null,"entry":null,"enrichStatus":"pending","spellingSuggestions":[],"createdAt":"2027-01-11T12:00:04.000Z","createdLocalDate":"2027-01-11","updatedAt":"2027-01-11T12:00:04.000Z","isDeleted":false}');
INSERT INTO words VALUES ('a05260d5-8bdb-5474-86d2-44614fe1e01b', 0, 1, 0, 1799668800000, '2027-01-11', 'candid', 'candid', 'a sample adjective meaning of candid from a podcast', '{"text":"candid","source":"manual","gloss":null,"note":"from a podcast","senseIndex":0,"createdAt":"2027-01-11T12:00:00.000Z","createdLocalDate":"2027-01-11","id":"a05260d5-8bdb-5474-86d2-44614fe1e01b","editedDefinition":null,"editedExamples":null,"entry":{"headword":"candid","source":"dictionary","senses":[{"partOfSpeech":"adjective","definition":"a sample adjective meaning of candid","examples":["This sample sentence contains candid.","Here is candid in another sentence."],"collocations":["really candid"],"usageNote":null,"dialogue":[],"phonemes":null,"ipa":"ˈsæmpəl"},{"partOfSpeech":"noun","definition":"a sample noun meaning of candid","examples":["This sample sentence contains candid.","Here is candid in another sentence."],"collocations":["really candid"],"usageNote":null,"dialogue":[],"phonemes":null,"ipa":"ˈsæmpəl"}],"forms":["candid"]},"enrichStatus":"ready","spellingSuggestions":[],"updatedAt":"2027-01-11T12:00:04.000Z","isDeleted":false}');

INSERT INTO schedules VALUES ('4263e764-a69b-5d6a-97a5-7a0a87114fed', 'new', '2027-01-12', 0, '{"stage":"new","intervalDays":0,"ease":2.5,"reps":0,"lapses":0,"dueDate":"2027-01-12","lastReviewedAtMs":null,"learnedDates":[]}');
INSERT INTO schedules VALUES ('4dc5d226-bb71-5cea-a5ee-9eff28fa80af', 'new', '2027-01-12', 0, '{"stage":"new","intervalDays":0,"ease":2.5,"reps":0,"lapses":0,"dueDate":"2027-01-12","lastReviewedAtMs":null,"learnedDates":[]}');
INSERT INTO schedules VALUES ('7251c7fb-581d-5d44-88db-2774b4c6970f', 'new', '2027-01-12', 0, '{"stage":"new","intervalDays":0,"ease":2.5,"reps":0,"lapses":0,"dueDate":"2027-01-12","lastReviewedAtMs":null,"learnedDates":[]}');
INSERT INTO schedules VALUES ('a05260d5-8bdb-5474-86d2-44614fe1e01b', 'learning', '2027-01-12', 0, '{"stage":"learning","intervalDays":1,"ease":2.6,"reps":1,"lapses":0,"dueDate":"2027-01-12","lastReviewedAtMs":1799668800000,"learnedDates":[]}');
INSERT INTO schedules VALUES ('cd6579a2-d38a-56b5-aa42-a17cea23a811', 'new', '2027-01-12', 0, '{"stage":"new","intervalDays":0,"ease":2.5,"reps":0,"lapses":0,"dueDate":"2027-01-12","lastReviewedAtMs":null,"learnedDates":[]}');

INSERT INTO review_events VALUES ('a05260d5-8bdb-5474-86d2-44614fe1e01b', '00000000-0000-4000-8000-000000000006', 'knew', 1799668800000, '2027-01-11', NULL);

INSERT INTO enrichment_attempts VALUES ('4263e764-a69b-5d6a-97a5-7a0a87114fed', 1, 1799668860000);
INSERT INTO enrichment_attempts VALUES ('7251c7fb-581d-5d44-88db-2774b4c6970f', 1, 1799668864000);

INSERT INTO lessons VALUES ('00000000-0000-4000-8000-000000000005', 0, 1799668800000, '{"id":"00000000-0000-4000-8000-000000000005","title":"Blunt, candid and 1 more","wordIds":["cd6579a2-d38a-56b5-aa42-a17cea23a811","a05260d5-8bdb-5474-86d2-44614fe1e01b","4dc5d226-bb71-5cea-a5ee-9eff28fa80af"],"words":[{"wordId":"cd6579a2-d38a-56b5-aa42-a17cea23a811","headword":"blunt","partOfSpeech":"adjective","ipa":null},{"wordId":"a05260d5-8bdb-5474-86d2-44614fe1e01b","headword":"candid","partOfSpeech":"adjective","ipa":null},{"wordId":"4dc5d226-bb71-5cea-a5ee-9eff28fa80af","headword":"thrive","partOfSpeech":"adjective","ipa":null}],"targetMinutes":5,"status":"ready","generationStep":"audio","progressPercent":50,"generationStartedAt":"2027-01-11T12:00:00.000Z","errorCode":null,"durationSec":12,"audioSizeBytes":31165,"audioSha256":"b1c18ce76ab2df5c12bde0c849125974461dd6720a3125b2684b8e57b498883b","positionSec":7,"listenedAt":"2027-01-11T12:00:00.000Z","completedAt":null,"createdAt":"2027-01-11T12:00:00.000Z","isDeleted":false}');
INSERT INTO lessons VALUES ('00000000-0000-4000-8000-000000000025', 0, 1799668802000, '{"id":"00000000-0000-4000-8000-000000000025","title":"Blunt, candid and 1 more","wordIds":["cd6579a2-d38a-56b5-aa42-a17cea23a811","a05260d5-8bdb-5474-86d2-44614fe1e01b","4dc5d226-bb71-5cea-a5ee-9eff28fa80af"],"words":[{"wordId":"cd6579a2-d38a-56b5-aa42-a17cea23a811","headword":"blunt","partOfSpeech":"adjective","ipa":null},{"wordId":"a05260d5-8bdb-5474-86d2-44614fe1e01b","headword":"candid","partOfSpeech":"adjective","ipa":null},{"wordId":"4dc5d226-bb71-5cea-a5ee-9eff28fa80af","headword":"thrive","partOfSpeech":"adjective","ipa":null}],"targetMinutes":5,"status":"ready","generationStep":"audio","progressPercent":50,"generationStartedAt":"2027-01-11T12:00:02.000Z","errorCode":null,"durationSec":12,"audioSizeBytes":31165,"audioSha256":"b1c18ce76ab2df5c12bde0c849125974461dd6720a3125b2684b8e57b498883b","positionSec":0,"listenedAt":null,"completedAt":null,"createdAt":"2027-01-11T12:00:02.000Z","isDeleted":false}');

INSERT INTO lesson_transcripts VALUES ('00000000-0000-4000-8000-000000000005', '[{"startSec":0,"text":"Welcome to your sample lesson.","wordId":null,"lineType":"chapter"},{"startSec":3,"text":"Here is your first word.","wordId":"cd6579a2-d38a-56b5-aa42-a17cea23a811","lineType":"chapter"},{"startSec":6,"text":"Say it aloud after me.","wordId":"cd6579a2-d38a-56b5-aa42-a17cea23a811","lineType":"prompt"},{"startSec":9,"text":"That is all for today.","wordId":null,"lineType":"chapter"}]');
INSERT INTO lesson_transcripts VALUES ('00000000-0000-4000-8000-000000000025', '[{"startSec":0,"text":"Welcome to your sample lesson.","wordId":null,"lineType":"chapter"},{"startSec":3,"text":"Here is your first word.","wordId":"cd6579a2-d38a-56b5-aa42-a17cea23a811","lineType":"chapter"},{"startSec":6,"text":"Say it aloud after me.","wordId":"cd6579a2-d38a-56b5-aa42-a17cea23a811","lineType":"prompt"},{"startSec":9,"text":"That is all for today.","wordId":null,"lineType":"chapter"}]');

INSERT INTO outbox VALUES (8, '00000000-0000-4000-8000-000000000026', 'addWord', '7251c7fb-581d-5d44-88db-2774b4c6970f', '{"operationId":"00000000-0000-4000-8000-000000000026","type":"addWord","wordId":"7251c7fb-581d-5d44-88db-2774b4c6970f","text":"resilient","source":"manual","gloss":null,"note":null,"senseIndex":0,"createdAt":"2027-01-11T12:00:04.000Z","createdLocalDate":"2027-01-11"}');
INSERT INTO outbox VALUES (9, '00000000-0000-4000-8000-000000000027', 'updateWord', 'a05260d5-8bdb-5474-86d2-44614fe1e01b', '{"operationId":"00000000-0000-4000-8000-000000000027","type":"updateWord","wordId":"a05260d5-8bdb-5474-86d2-44614fe1e01b","fields":{"note":"from a podcast"}}');

INSERT INTO reminders VALUES ('00000000-0000-4000-8000-000000000011', '4dc5d226-bb71-5cea-a5ee-9eff28fa80af', 'notification', 1799760600000, '2027-01-12', '13:30', 0);

INSERT INTO import_batches VALUES ('00000000-0000-4000-8000-000000000010', 'words.csv', 1, 1, '2027-01-11T12:00:00.000Z');

INSERT INTO stored_values VALUES ('account', '{"user":{"id":"585e4695-cf16-5c71-b297-2538ce838c5a","authSubject":"learner","email":"learner@example.com","entitlement":"free","createdAt":"2027-01-11T12:00:00.000Z"},"lessonQuota":{"weeklyLimit":3,"remainingCount":3,"nextAvailableAt":null}}');
INSERT INTO stored_values VALUES ('downloadPreferences', '{"isAutomatic":true,"isWifiOnly":true}');
INSERT INTO stored_values VALUES ('downloadRequests', '["00000000-0000-4000-8000-000000000025"]');
INSERT INTO stored_values VALUES ('knownLessonIds', '["00000000-0000-4000-8000-000000000025","00000000-0000-4000-8000-000000000005"]');
INSERT INTO stored_values VALUES ('refusedWords', '[{"id":"4263e764-a69b-5d6a-97a5-7a0a87114fed","text":"leverage","source":"import","gloss":null,"note":"from a meeting","senseIndex":0,"editedDefinition":null,"editedExamples":null,"entry":null,"enrichStatus":"pending","spellingSuggestions":[],"createdAt":"2027-01-11T12:00:00.000Z","createdLocalDate":"2027-01-11","updatedAt":"2027-01-11T12:00:00.000Z","isDeleted":false}]');
INSERT INTO stored_values VALUES ('reminderOfferAnswer', '"accepted"');
INSERT INTO stored_values VALUES ('settings', '{"reminderStart":"08:00","reminderEnd":"20:00","maxRemindersPerDay":1,"defaultSpeed":1.5,"autoplayNextLesson":false}');
INSERT INTO stored_values VALUES ('syncCursor', '{"epoch":"3669c773-bd2a-448d-ad43-97006570dff5","revision":15}');

PRAGMA user_version = 1;
