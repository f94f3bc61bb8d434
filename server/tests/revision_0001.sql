-- A pg_dump of one account, as revision 0001 stores it. Do not edit it: later revisions must open it.
SELECT pg_catalog.set_config('search_path', '', false);
CREATE FUNCTION public.notify_user_changed() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
        BEGIN
            PERFORM pg_notify('user_changed', OLD.id::text);
            RETURN NULL;
        END $$;
CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.audio_deletions (
    audio_key text NOT NULL,
    due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.auth_sessions (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.deleted_users (
    id uuid NOT NULL
);
CREATE TABLE public.kombu_message (
    id integer NOT NULL,
    visible boolean,
    "timestamp" timestamp without time zone,
    payload text NOT NULL,
    version smallint NOT NULL,
    queue_id integer
);
CREATE TABLE public.kombu_queue (
    id integer NOT NULL,
    name character varying(200)
);
CREATE TABLE public.lessons (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    title text NOT NULL,
    word_snapshots jsonb NOT NULL,
    target_minutes integer NOT NULL,
    status text NOT NULL,
    generation_step text,
    progress_percent integer NOT NULL,
    generation_started_at timestamp with time zone NOT NULL,
    error_code text,
    attempt_id uuid,
    attempt_count integer NOT NULL,
    lease_expires_at timestamp with time zone,
    transcript jsonb NOT NULL,
    duration_sec double precision,
    audio_key text,
    audio_size_bytes integer,
    audio_sha256 text,
    position_sec double precision NOT NULL,
    listened_at timestamp with time zone,
    completed_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    is_deleted boolean NOT NULL
);
CREATE SEQUENCE public.message_id_sequence
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.processed_operations (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sequence_number bigint NOT NULL,
    error_code text,
    processed_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.purchases (
    store text NOT NULL,
    purchase_id text NOT NULL,
    user_id uuid NOT NULL,
    product_id text NOT NULL,
    premium_expires_at timestamp with time zone NOT NULL,
    replaced_purchase_id text,
    next_check_at timestamp with time zone
);
CREATE SEQUENCE public.queue_id_sequence
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.review_events (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    word_id uuid NOT NULL,
    type text NOT NULL,
    at timestamp with time zone NOT NULL,
    local_date date NOT NULL,
    target_event_id uuid
);
CREATE TABLE public.sync_epoch (
    epoch uuid NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    auth_issuer text NOT NULL,
    auth_subject text NOT NULL,
    email text,
    has_premium_grant boolean NOT NULL,
    premium_expires_at timestamp with time zone,
    settings jsonb,
    settings_revision bigint NOT NULL,
    revision bigint NOT NULL,
    word_row_count integer NOT NULL,
    review_event_count integer NOT NULL,
    processed_operation_count bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.words (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    text text NOT NULL,
    source text NOT NULL,
    gloss text,
    note text,
    sense_index integer NOT NULL,
    edited_definition text,
    edited_examples text[],
    entry jsonb,
    enrich_status text NOT NULL,
    spelling_suggestions text[] NOT NULL,
    created_at timestamp with time zone NOT NULL,
    created_local_date date NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    is_deleted boolean NOT NULL
);
INSERT INTO public.alembic_version VALUES ('0001');
INSERT INTO public.auth_sessions VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '481c9ac6-433c-404e-8497-348a52a4ae4c', '2027-04-10 19:42:42.646899+00');
INSERT INTO public.kombu_queue VALUES (1, 'earword');
INSERT INTO public.lessons VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', 'e8d91ef7-e175-4440-96c9-f3819a7a3e8f', 17, 'Resilient, candid and 2 more', '[{"ipa": "rɪˈzɪljənt", "stage": "new", "lapses": 0, "wordId": "1b3ac79a-f6e6-5bd8-9cb0-7f9a00963a4c", "dialogue": ["How do you cope when a project fails?", "I''m pretty resilient. I learn what I can and start again."], "examples": ["She''s resilient, so losing one job won''t stop her for long.", "Kids are often more resilient than adults after a big move.", "The economy proved resilient and was growing again within months."], "headword": "resilient", "phonemes": "R IH0 Z IH1 L Y AH0 N T", "usageNote": null, "definition": "able to become strong or happy again quickly after something bad happens", "collocations": ["emotionally resilient", "a resilient economy"], "partOfSpeech": "adjective", "hasEditedExamples": false}, {"ipa": "ˈkændɪd", "stage": "new", "lapses": 0, "wordId": "d10705c0-0eea-5207-a9ca-855c72191f82", "dialogue": ["Why are you leaving your current job?", "To be candid, I''ve stopped learning anything new there."], "examples": ["Thanks for being so candid about the mistakes you made.", "We had a candid conversation about our money problems.", "In a candid interview, the singer admitted she often feels lonely."], "headword": "candid", "phonemes": "K AE1 N D IH0 D", "usageNote": null, "definition": "honest and open, even when the truth is uncomfortable", "collocations": ["candid feedback", "a candid conversation"], "partOfSpeech": "adjective", "hasEditedExamples": false}, {"ipa": "ˈlevərɪdʒ", "stage": "new", "lapses": 0, "wordId": "9d8b846a-dba6-5386-8ae7-04f6fefb861f", "dialogue": ["You were a teacher. How will that help you in sales?", "I can leverage that experience to explain our products clearly."], "examples": ["We can leverage our customer data to improve the product.", "She leveraged her language skills to get a job abroad.", "Small shops are leveraging social media to reach new buyers."], "headword": "leverage", "phonemes": "L EH1 V ER0 IH0 JH", "usageNote": "The verb is common in business. In everyday conversation, “use” sounds more natural.", "definition": "to use something you already have to get a better result", "collocations": ["leverage your experience", "leverage technology"], "partOfSpeech": "verb", "hasEditedExamples": false}, {"ipa": "θraɪv", "stage": "new", "lapses": 0, "wordId": "c917f0d2-b17a-553f-ac55-9c02750deeb0", "dialogue": ["Things move very fast here. Is that a problem?", "Not at all. I thrive when there''s a lot going on."], "examples": ["Some people thrive under pressure, but I just panic.", "These plants thrive in warm, sunny spots.", "Her bakery is thriving, and she''s opening a second one."], "headword": "thrive", "phonemes": "TH R AY1 V", "usageNote": "If you thrive on something difficult, you enjoy it and it makes you do better.", "definition": "to grow, develop or do very well", "collocations": ["thrive under pressure", "thrive on challenges"], "partOfSpeech": "verb", "hasEditedExamples": false}]', 5, 'ready', NULL, 100, '2027-01-10 19:42:42.722619+00', NULL, NULL, 1, NULL, '[{"text": "resilient", "wordId": "1b3ac79a-f6e6-5bd8-9cb0-7f9a00963a4c", "lineType": "word", "startSec": 0.0}, {"text": "candid", "wordId": "d10705c0-0eea-5207-a9ca-855c72191f82", "lineType": "word", "startSec": 1.0}, {"text": "leverage", "wordId": "9d8b846a-dba6-5386-8ae7-04f6fefb861f", "lineType": "word", "startSec": 2.0}, {"text": "thrive", "wordId": "c917f0d2-b17a-553f-ac55-9c02750deeb0", "lineType": "word", "startSec": 3.0}]', 300, 'd78de5a9-25a4-4704-bd8c-326aa59e3612.m4a', 3400, 'f53db1e14f4e47b03c3ab93f9a3a4d8cfff7286ded6300211da384d6c59ffafa', 7, '2026-03-01 09:30:00.123+00', NULL, '2027-01-10 19:42:42.72246+00', false);
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '573dce20-cff2-493e-a30e-df7a48cfa991', 1, NULL, '2027-01-10 19:42:42.671426+00');
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', 'baa3d6df-dcba-4c77-b82a-cdbe2419af5c', 2, NULL, '2027-01-10 19:42:42.671426+00');
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '6286a6b4-9770-4335-aef6-285df055133a', 3, NULL, '2027-01-10 19:42:42.671426+00');
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', 'c10861a3-9f36-4df1-9f60-9fa3f6a96570', 4, NULL, '2027-01-10 19:42:42.671426+00');
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '4530b8ff-3621-46c4-bf63-72993197cc8a', 5, NULL, '2027-01-10 19:42:42.765834+00');
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '365af3e7-63bf-4ed9-ab00-b371bbba0c05', 6, NULL, '2027-01-10 19:42:42.776828+00');
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', 'b8df085b-4b6d-455f-945d-ab2b503c87dd', 7, NULL, '2027-01-10 19:42:42.786212+00');
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '6c17ab83-cb8c-445d-b3f5-ecd5a5d0795d', 8, NULL, '2027-01-10 19:42:42.799388+00');
INSERT INTO public.processed_operations VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '035150ac-d49b-499f-aef1-54f532ab54fc', 9, NULL, '2027-01-10 19:42:42.799388+00');
INSERT INTO public.review_events VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '4ce47716-d160-4390-b3f1-60d8cf613911', 18, 'd10705c0-0eea-5207-a9ca-855c72191f82', 'knew', '2026-03-01 09:30:00.123+00', '2026-03-01', NULL);
INSERT INTO public.sync_epoch VALUES ('4d435527-13c1-42d7-b828-30299fa270df');
INSERT INTO public.users VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', 'earword-dev', 'learner', 'learner@example.com', false, NULL, '{"reminderEnd": "20:00", "defaultSpeed": 1.5, "reminderStart": "09:00", "autoplayNextLesson": false, "maxRemindersPerDay": 3}', 16, 18, 5, 1, 9, '2027-01-10 19:42:42.644762+00');
INSERT INTO public.words VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '1b3ac79a-f6e6-5bd8-9cb0-7f9a00963a4c', 5, 'resilient', 'manual', NULL, NULL, 0, NULL, NULL, '{"forms": ["resilient"], "senses": [{"ipa": "rɪˈzɪljənt", "dialogue": ["How do you cope when a project fails?", "I''m pretty resilient. I learn what I can and start again."], "examples": ["She''s resilient, so losing one job won''t stop her for long.", "Kids are often more resilient than adults after a big move.", "The economy proved resilient and was growing again within months."], "phonemes": "R IH0 Z IH1 L Y AH0 N T", "usageNote": null, "definition": "able to become strong or happy again quickly after something bad happens", "collocations": ["emotionally resilient", "a resilient economy"], "partOfSpeech": "adjective"}], "source": "dictionary", "headword": "resilient"}', 'ready', '{}', '2026-03-01 09:30:00.123+00', '2026-03-01', '2027-01-10 19:42:42.693098+00', false);
INSERT INTO public.words VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '9d8b846a-dba6-5386-8ae7-04f6fefb861f', 7, 'leverage', 'manual', NULL, NULL, 0, NULL, NULL, '{"forms": ["leverage", "leveraged", "leveraging"], "senses": [{"ipa": "ˈlevərɪdʒ", "dialogue": ["You were a teacher. How will that help you in sales?", "I can leverage that experience to explain our products clearly."], "examples": ["We can leverage our customer data to improve the product.", "She leveraged her language skills to get a job abroad.", "Small shops are leveraging social media to reach new buyers."], "phonemes": "L EH1 V ER0 IH0 JH", "usageNote": "The verb is common in business. In everyday conversation, “use” sounds more natural.", "definition": "to use something you already have to get a better result", "collocations": ["leverage your experience", "leverage technology"], "partOfSpeech": "verb"}, {"ipa": "ˈlevərɪdʒ", "dialogue": [], "examples": ["A second job offer gives you leverage when discussing salary.", "Big supermarkets have a lot of leverage over farmers.", "Without the right to strike, the workers had little leverage."], "phonemes": "L EH1 V ER0 IH0 JH", "usageNote": null, "definition": "the power to make other people do what you want", "collocations": ["gain leverage", "political leverage"], "partOfSpeech": "noun"}], "source": "dictionary", "headword": "leverage"}', 'ready', '{}', '2026-03-01 09:30:00.123+00', '2026-03-01', '2027-01-10 19:42:42.693866+00', false);
INSERT INTO public.words VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', 'c917f0d2-b17a-553f-ac55-9c02750deeb0', 8, 'thrive', 'manual', NULL, NULL, 0, NULL, NULL, '{"forms": ["thrive", "thriving"], "senses": [{"ipa": "θraɪv", "dialogue": ["Things move very fast here. Is that a problem?", "Not at all. I thrive when there''s a lot going on."], "examples": ["Some people thrive under pressure, but I just panic.", "These plants thrive in warm, sunny spots.", "Her bakery is thriving, and she''s opening a second one."], "phonemes": "TH R AY1 V", "usageNote": "If you thrive on something difficult, you enjoy it and it makes you do better.", "definition": "to grow, develop or do very well", "collocations": ["thrive under pressure", "thrive on challenges"], "partOfSpeech": "verb"}], "source": "dictionary", "headword": "thrive"}', 'ready', '{}', '2026-03-01 09:30:00.123+00', '2026-03-01', '2027-01-10 19:42:42.694147+00', false);
INSERT INTO public.words VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', 'd10705c0-0eea-5207-a9ca-855c72191f82', 13, 'candid', 'manual', NULL, 'from a podcast', 0, NULL, '{"Be candid with me."}', '{"forms": ["candid"], "senses": [{"ipa": "ˈkændɪd", "dialogue": ["Why are you leaving your current job?", "To be candid, I''ve stopped learning anything new there."], "examples": ["Thanks for being so candid about the mistakes you made.", "We had a candid conversation about our money problems.", "In a candid interview, the singer admitted she often feels lonely."], "phonemes": "K AE1 N D IH0 D", "usageNote": null, "definition": "honest and open, even when the truth is uncomfortable", "collocations": ["candid feedback", "a candid conversation"], "partOfSpeech": "adjective"}], "source": "dictionary", "headword": "candid"}', 'ready', '{}', '2026-03-01 09:30:00.123+00', '2026-03-01', '2027-01-10 19:42:42.765813+00', false);
INSERT INTO public.words VALUES ('b46d4d95-21f3-4fe0-a5f0-38d93b31f089', '75b13ec4-d7e6-54ff-9841-2bc6f4359c88', 15, 'blunt', 'manual', NULL, NULL, 0, NULL, NULL, NULL, 'pending', '{}', '2026-03-01 09:30:00.123+00', '2026-03-01', '2027-01-10 19:42:42.786188+00', true);
SELECT pg_catalog.setval('public.message_id_sequence', 1, false);
SELECT pg_catalog.setval('public.queue_id_sequence', 1, true);
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.kombu_message
    ADD CONSTRAINT kombu_message_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kombu_queue
    ADD CONSTRAINT kombu_queue_name_key UNIQUE (name);
ALTER TABLE ONLY public.kombu_queue
    ADD CONSTRAINT kombu_queue_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audio_deletions
    ADD CONSTRAINT pk_audio_deletions PRIMARY KEY (audio_key);
ALTER TABLE ONLY public.auth_sessions
    ADD CONSTRAINT pk_auth_sessions PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.deleted_users
    ADD CONSTRAINT pk_deleted_users PRIMARY KEY (id);
ALTER TABLE ONLY public.lessons
    ADD CONSTRAINT pk_lessons PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.processed_operations
    ADD CONSTRAINT pk_processed_operations PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT pk_purchases PRIMARY KEY (store, purchase_id);
ALTER TABLE ONLY public.review_events
    ADD CONSTRAINT pk_review_events PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sync_epoch
    ADD CONSTRAINT pk_sync_epoch PRIMARY KEY (epoch);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT pk_users PRIMARY KEY (id);
ALTER TABLE ONLY public.words
    ADD CONSTRAINT pk_words PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_auth_issuer_auth_subject UNIQUE (auth_issuer, auth_subject);
CREATE INDEX ix_audio_deletions_due_at ON public.audio_deletions USING btree (due_at);
CREATE INDEX ix_kombu_message_timestamp ON public.kombu_message USING btree ("timestamp");
CREATE INDEX ix_kombu_message_timestamp_id ON public.kombu_message USING btree ("timestamp", id);
CREATE INDEX ix_kombu_message_visible ON public.kombu_message USING btree (visible);
CREATE INDEX ix_lessons_generating ON public.lessons USING btree (user_id) WHERE (status = 'generating'::text);
CREATE INDEX ix_lessons_user_id_revision ON public.lessons USING btree (user_id, revision);
CREATE INDEX ix_processed_operations_processed_at ON public.processed_operations USING btree (processed_at);
CREATE INDEX ix_processed_operations_user_id_sequence_number ON public.processed_operations USING btree (user_id, sequence_number);
CREATE INDEX ix_purchases_next_check_at ON public.purchases USING btree (next_check_at);
CREATE INDEX ix_purchases_replaced_purchase_id ON public.purchases USING btree (replaced_purchase_id);
CREATE INDEX ix_purchases_user_id ON public.purchases USING btree (user_id);
CREATE INDEX ix_review_events_user_id_revision ON public.review_events USING btree (user_id, revision);
CREATE INDEX ix_words_user_id_revision ON public.words USING btree (user_id, revision);
CREATE TRIGGER user_changed AFTER DELETE OR UPDATE OF revision ON public.users FOR EACH ROW EXECUTE FUNCTION public.notify_user_changed();
ALTER TABLE ONLY public.kombu_message
    ADD CONSTRAINT "FK_kombu_message_queue" FOREIGN KEY (queue_id) REFERENCES public.kombu_queue(id);
ALTER TABLE ONLY public.auth_sessions
    ADD CONSTRAINT fk_auth_sessions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.lessons
    ADD CONSTRAINT fk_lessons_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.processed_operations
    ADD CONSTRAINT fk_processed_operations_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT fk_purchases_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.review_events
    ADD CONSTRAINT fk_review_events_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.words
    ADD CONSTRAINT fk_words_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
