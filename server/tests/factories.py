"""Builds requests, and sends them as a signed-in learner."""

from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx2
from sqlalchemy import update

from earword.words.word_text import derive_word_id

LESSON_WORD_TEXTS = ("resilient", "candid", "leverage", "thrive")
TIMESTAMP = "2026-03-01T09:30:00.123Z"
LOCAL_DATE = "2026-03-01"


def build_sign_in_request(code):
    return {"code": code, "codeVerifier": "verifier", "redirectUri": "test:/", "nonce": "nonce"}


def build_operation(operation_type, **fields):
    return {"operationId": str(uuid4()), "type": operation_type, **fields}


def build_review_event(word_id, **fields):
    return {
        "id": str(uuid4()),
        "wordId": word_id,
        "type": "knew",
        "at": TIMESTAMP,
        "localDate": LOCAL_DATE,
        "targetEventId": None,
        **fields,
    }


def build_lesson_request(word_ids, **fields):
    defaults = {"id": str(uuid4()), "targetMinutes": 5, "wordProgress": []}
    return {**defaults, "wordIds": word_ids, **fields}


def update_rows(session_factory, table, **values):
    """Set `values` on every row of `table`, for states that take time to reach."""
    with session_factory.begin() as session:
        session.execute(update(table).values(**values))


@dataclass
class Learner:
    client: httpx2.Client
    id: UUID
    token: str

    def request(self, method, url, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(method, url, headers=headers, **options)

    def get(self, url, **options):
        return self.request("GET", url, **options)

    def post(self, url, **options):
        return self.request("POST", url, **options)

    def delete(self, url):
        return self.request("DELETE", url)

    def get_word_id(self, text):
        return str(derive_word_id(self.id, text))

    def build_add_word(self, text, **fields):
        defaults = {
            "wordId": self.get_word_id(text),
            "text": text,
            "source": "manual",
            "gloss": None,
            "note": None,
            "senseIndex": 0,
            "createdAt": TIMESTAMP,
            "createdLocalDate": LOCAL_DATE,
        }
        return build_operation("addWord", **(defaults | fields))

    def push(self, *operations):
        response = self.post("/sync/push", json={"operations": operations})
        return response.raise_for_status().json()["results"]

    def pull(self, since_revision=0):
        response = self.get("/sync/pull", params={"sinceRevision": since_revision})
        return response.raise_for_status().json()

    def pull_word(self, word_id):
        return next(word for word in self.pull()["words"] if word["id"] == word_id)

    def add_word(self, text, **fields):
        self.push(self.build_add_word(text, **fields))
        return self.get_word_id(text)

    def update_word(self, word_id, **fields):
        return self.push(build_operation("updateWord", wordId=word_id, fields=fields))[0]

    def delete_word(self, word_id):
        self.push(build_operation("deleteWord", wordId=word_id))

    def enrich(self, *word_ids):
        response = self.post("/words/enrich", json={"wordIds": word_ids})
        return response.raise_for_status().json()["words"]

    def add_ready_words(self, texts=LESSON_WORD_TEXTS):
        self.push(*map(self.build_add_word, texts))
        return [word["id"] for word in self.enrich(*map(self.get_word_id, texts))]

    def request_lesson(self, **fields):
        return self.post("/lessons", json=build_lesson_request(self.add_ready_words(), **fields))

    def create_lesson(self, **fields):
        return UUID(self.request_lesson(**fields).raise_for_status().json()["id"])

    def get_lesson(self, lesson_id):
        return self.get(f"/lessons/{lesson_id}").raise_for_status().json()

    def get_account(self):
        return self.get("/account").raise_for_status().json()

    def get_remaining_lesson_count(self):
        return self.get_account()["lessonQuota"]["remainingCount"]

    @contextmanager
    def connect_live(self):
        with self.client.websocket_connect("/sync/live") as websocket:
            websocket.send_json({"token": self.token})
            assert websocket.receive_json() == {"type": "pull"}
            yield websocket


def sign_in(client, login_name):
    response = client.post("/auth/signin", json=build_sign_in_request(login_name))
    body = response.raise_for_status().json()
    return Learner(client, UUID(body["user"]["id"]), body["token"])
