import logging

import pytest

from darsxona.media.urls import build_media_url
from darsxona.request_log import add_request_id
from tests.factories import create_media


@pytest.fixture(autouse=True)
def capture_access_log(caplog):
    caplog.set_level(logging.INFO, "darsxona")
    caplog.handler.addFilter(add_request_id)


def test_log_line_carries_request_id_of_response(teacher_client, caplog):
    response = teacher_client.get("/me")

    assert caplog.records[-1].request_id == response.headers["X-Request-ID"]


def test_log_line_has_route_template_instead_of_signed_url(anonymous_client, teacher, caplog):
    url = build_media_url(create_media(teacher).id)

    anonymous_client.get(url)

    assert caplog.messages[-1].startswith("GET /media/<uuid:id>/content ")
    assert url.rpartition("=")[2] not in caplog.text
