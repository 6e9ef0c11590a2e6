import re
from functools import partial

import pytest
from sqlalchemy import select

from darsxona.auth.models import SignInChallenge
from darsxona.extensions import db
from tests.clients import run_in_parallel
from tests.factories import create_teacher

PHONE = "+998901234567"


@pytest.fixture
def request_code(anonymous_client):
    return lambda phone=PHONE: anonymous_client.post("/auth/code", json={"phone": phone})


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code: anonymous_client.post("/auth/verify", json={"phone": PHONE, "code": code})


@pytest.fixture
def code(request_code, sent_codes, advance_time):
    request_code()
    return sent_codes[PHONE]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_sign_in_creates_account(verify_code, code, anonymous_client):
    result = verify_code(code).json

    profile = anonymous_client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})
    assert (result["isNewUser"], profile.json["phone"]) == (True, PHONE)


def test_returning_teacher_is_not_new(verify_code, code):
    create_teacher(phone=PHONE)

    assert verify_code(code).json["isNewUser"] is False


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("90 123 45 67", PHONE),
        ("(90) 123-45-67", PHONE),
        ("998901234567", PHONE),
        ("+998 90 123 45 67", PHONE),
        ("+7 912 345-67-89", "+79123456789"),
    ],
)
def test_phone_is_normalized(request_code, sent_codes, typed, expected):
    request_code(typed)

    assert list(sent_codes) == [expected]


def test_invalid_phone_names_the_field(request_code):
    assert request_code("12345").json["fields"] == {"phone": "invalid_phone"}


def test_email_ignores_case_and_outer_spaces(anonymous_client, sent_emails):
    anonymous_client.post("/auth/code", json={"email": " Aziza@Example.COM "})
    code = re.search(r"\d{6}", sent_emails[0].body).group()

    response = anonymous_client.post(
        "/auth/verify", json={"email": "aziza@example.com", "code": code}
    )

    assert response.status_code == 200


def test_response_does_not_reveal_whether_account_exists(request_code):
    create_teacher(phone=PHONE)

    assert request_code(PHONE).json == request_code("+998901234568").json


def test_code_is_stored_only_as_hash(code):
    code_hash = db.session.scalar(select(SignInChallenge.code_hash))

    assert re.fullmatch(r"[0-9a-f]{64}", code_hash)


def test_code_is_single_use(verify_code, code):
    verify_code(code)

    assert verify_code(code).json["code"] == "code_expired"


def test_code_expires_after_five_minutes(verify_code, code, advance_time):
    advance_time(minutes=5)

    assert verify_code(code).json["code"] == "code_expired"


def test_five_wrong_codes_lock_for_fifteen_minutes(verify_code, code):
    for _ in range(5):
        verify_code(get_wrong_code(code))

    response = verify_code(code)

    assert response.status_code == 429
    assert (response.json["retryAfterSec"], response.headers["Retry-After"]) == (900, "900")


def test_lock_ends_after_fifteen_minutes(verify_code, request_code, code, sent_codes, advance_time):
    for _ in range(5):
        verify_code(get_wrong_code(code))
    advance_time(minutes=15)
    request_code()

    assert verify_code(sent_codes[PHONE]).status_code == 200


def test_new_code_grants_no_more_guesses(verify_code, request_code, code, sent_codes, advance_time):
    for _ in range(4):
        verify_code(get_wrong_code(code))
    advance_time(seconds=60)
    request_code()

    assert verify_code(get_wrong_code(sent_codes[PHONE])).json["code"] == "sign_in_locked"


def test_parallel_requests_grant_no_more_guesses(verify_code, code):
    responses = run_in_parallel(*[partial(verify_code, get_wrong_code(code))] * 10)

    assert sorted(response.status_code for response in responses) == [422] * 4 + [429] * 6


def test_resend_waits_sixty_seconds(request_code, code, advance_time):
    advance_time(seconds=45)

    assert request_code().json["retryAfterSec"] == 15


def test_contact_is_limited_to_ten_codes_an_hour(request_code, advance_time):
    for _ in range(10):
        request_code()
        advance_time(seconds=60)

    assert request_code().json["code"] == "rate_limited"


def test_refused_requests_do_not_count_towards_contact_limit(request_code, code, advance_time):
    for _ in range(10):
        request_code()
    advance_time(seconds=60)

    assert request_code().status_code == 200


def test_phone_sign_in_is_disabled_without_code_sender(app, anonymous_client, request_code):
    app.extensions["code_sender"] = None

    assert anonymous_client.get("/auth/methods").json == {"phone": False}
    assert request_code().json["code"] == "phone_sign_in_disabled"


def test_delivery_failure_is_reported(app, request_code, monkeypatch):
    def fail_delivery(*_):
        raise OSError("Gateway is unavailable.")

    monkeypatch.setattr(app.extensions["code_sender"], "send_code", fail_delivery)

    response = request_code()

    assert (response.status_code, response.json["code"]) == (503, "code_delivery_failed")
