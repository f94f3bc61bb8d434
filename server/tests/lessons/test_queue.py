import socket
from uuid import uuid4

from earword import broker
from earword.lessons.queue import CeleryLessonQueue
from earword.settings import DatabaseSettings


def test_enqueueing_times_out_when_redis_does_not_respond(monkeypatch, caplog):
    monkeypatch.setattr(broker, "REDIS_SOCKET_TIMEOUT_SEC", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings = DatabaseSettings(redis_url=f"redis://127.0.0.1:{listener.getsockname()[1]}")

        CeleryLessonQueue(broker.create_celery_app(settings)).enqueue_lesson(uuid4(), uuid4())

    assert "will be enqueued when its lease expires" in caplog.text
