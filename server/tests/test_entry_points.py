import re
from importlib import import_module
from pathlib import Path

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from dev.identity import LoopbackSignInMiddleware
from dev.prepare_database import prepare_database
from earword.production_api import create_production_app

SERVER_DIRECTORY = Path(__file__).parents[1]
PRODUCTION_ENVIRONMENT = {
    "EARWORD_SECRET_KEY": "s" * 32,
    "EARWORD_OIDC_ISSUER": "https://issuer.example",
    "EARWORD_OIDC_CLIENT_ID": "earword",
}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *((name, "") for name in PRODUCTION_ENVIRONMENT),
        ("EARWORD_SECRET_KEY", "too-short"),
        ("EARWORD_OIDC_ISSUER", "http://issuer.example"),
    ],
)
def test_production_refuses_a_missing_or_unsafe_setting(monkeypatch, capsys, name, value):
    for variable in (PRODUCTION_ENVIRONMENT | {name: value}).items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit, check=lambda error: error.code == STARTUP_FAILURE):
        create_production_app()

    assert name in capsys.readouterr().err


def test_production_worker_refuses_a_missing_secret_key(monkeypatch):
    monkeypatch.delenv("EARWORD_SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="EARWORD_SECRET_KEY"):
        import_module("earword.production_worker")


def test_package_never_imports_dev_code():
    importing_paths = [
        path
        for path in (SERVER_DIRECTORY / "earword").rglob("*.py")
        if re.search(r"^\s*(from|import) dev\b", path.read_text(encoding="utf-8"), re.MULTILINE)
    ]

    assert importing_paths == []


@pytest.mark.parametrize(("client_host", "expected_status"), [("::1", 200), ("192.0.2.7", 401)])
def test_dev_sign_in_is_limited_to_loopback_clients(client_host, expected_status):
    app = FastAPI()
    app.post("/auth/signin")(lambda: None)
    client = TestClient(LoopbackSignInMiddleware(app), client=(client_host, 50000))

    assert client.post("/auth/signin").status_code == expected_status


def test_prepare_database_names_the_fix_for_an_unreachable_server(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///earword?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"^Start PostgreSQL[^\n]*$"):
        prepare_database()
