import hmac
from base64 import b64decode
from datetime import timedelta

import pytest
from pydantic import SecretStr, ValidationError

from darsxona.clock import get_current_time
from darsxona.config import Settings


@pytest.fixture
def ice_server(monkeypatch, settings, advance_time, teacher_client):
    monkeypatch.setattr(settings, "turn_url", "turn:turn.example.com:3478")
    monkeypatch.setattr(settings, "turn_secret", SecretStr("secret"))
    return teacher_client.get("/calls/ice-servers").json["iceServers"][0]


def test_no_ice_server_without_turn_url(teacher_client):
    assert teacher_client.get("/calls/ice-servers").json == {"iceServers": []}


def test_credential_is_the_hmac_of_the_username(ice_server):
    expected = hmac.digest(b"secret", ice_server["username"].encode(), "sha1")

    assert b64decode(ice_server["credential"]) == expected


def test_credential_expires_after_four_hours(ice_server, teacher):
    expiry = int((get_current_time() + timedelta(hours=4)).timestamp())

    assert ice_server["username"] == f"{expiry}:{teacher.id}"


def validate_settings(settings, **changes):
    return Settings.model_validate(settings.model_dump() | changes)


def test_turn_url_without_a_secret_is_refused(settings):
    with pytest.raises(ValidationError, match="TURN_SECRET"):
        validate_settings(settings, turn_url="turn:turn.example.com", turn_secret=None)


@pytest.mark.parametrize("turn_url", ["turn.example.com", "turn://example.com", "turn:a.example,"])
def test_malformed_turn_url_is_refused(settings, turn_url):
    with pytest.raises(ValidationError, match="turn_url"):
        validate_settings(settings, turn_url=turn_url, turn_secret="secret")


def test_turn_url_can_list_several_urls(settings):
    turn_url = "turn:turn.example.com:3478, turns:turn.example.com:5349?transport=tcp"

    assert validate_settings(settings, turn_url=turn_url, turn_secret="secret").turn_url == turn_url
