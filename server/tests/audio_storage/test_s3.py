import boto3
import httpx2
import pytest
import requests
from moto import mock_aws

from tests.fakes import FAKE_AUDIO


@pytest.fixture
def bucket(monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    with mock_aws():
        yield boto3.resource("s3").create_bucket(Bucket="earword-audio")


@pytest.fixture
def settings(settings, bucket):
    return settings.model_copy(update={"s3_bucket": bucket.name, "s3_endpoint_url": None})


def test_lesson_audio_is_served_from_the_bucket(ready_lesson):
    response = requests.get(ready_lesson["audioUrl"])

    assert (response.headers["content-type"], response.content) == ("audio/mp4", FAKE_AUDIO)


def test_presigned_url_expires_after_twelve_hours(ready_lesson):
    assert httpx2.URL(ready_lesson["audioUrl"]).params["X-Amz-Expires"] == str(12 * 3600)


def test_deleting_the_lesson_empties_the_bucket(learner, ready_lesson, bucket):
    learner.delete(f"/lessons/{ready_lesson['id']}")

    assert list(bucket.objects.all()) == []
