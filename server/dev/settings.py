from pathlib import Path

from pydantic import Field, PositiveInt, SecretStr

from earword.settings import ServerSettings


class DevSettings(ServerSettings):
    """Defaults that let the server run without any environment variable."""

    secret_key: SecretStr = SecretStr("development-only-secret-key-of-earword")
    audio_directory: Path = Field(default=Path(__file__).parents[1] / "var" / "audio")
    # Automated tests send far more from one account or address than a learner can.
    requests_per_minute: PositiveInt = 60_000
    sign_ins_per_minute: PositiveInt = 60_000
    dev_allow_network: bool = False
