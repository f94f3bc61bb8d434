from pathlib import Path

import boto3
from botocore.config import Config

from earword.audio_storage.storage import AUDIO_MEDIA_TYPE, AUDIO_URL_LIFETIME


class S3AudioStorage:
    """Stores files in a private bucket. boto3 reads credentials and region from its own sources."""

    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            config=Config(
                signature_version="s3v4",
                connect_timeout=5,
                read_timeout=20,
                retries={"mode": "standard"},
            ),
        )

    def save_file(self, audio_key: str, source_path: Path) -> None:
        # One PUT, because an interrupted multipart upload leaves parts behind.
        with source_path.open("rb") as source_file:
            self._client.put_object(
                Bucket=self._bucket, Key=audio_key, Body=source_file, ContentType=AUDIO_MEDIA_TYPE
            )

    def delete_file(self, audio_key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=audio_key)

    def create_signed_url(self, audio_key: str, api_base_url: str) -> str:
        return self._client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": audio_key},
            ExpiresIn=int(AUDIO_URL_LIFETIME.total_seconds()),
        )
