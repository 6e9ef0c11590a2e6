from uuid import uuid4

import pytest

from darsxona.locales import Locale
from tests.clients import create_client, run_in_parallel
from tests.factories import create_teacher

TEMPLATE_BODY = {"name": "Chegirma", "body": "Promokod {code}, {narx}", "isPromo": True}


def list_templates(client):
    return client.get("/invite-templates").json["items"]


def post_template(client, **values):
    return client.post("/invite-templates", json=TEMPLATE_BODY | values)


def test_defaults_start_with_the_language_of_the_teacher(app):
    templates = list_templates(create_client(create_teacher(locale=Locale.RU)))

    assert [(template["name"], template["isPromo"]) for template in templates] == [
        ("Обычное приглашение", False),
        ("Бесплатный пробный урок", True),
        ("Oddiy taklif", False),
        ("Bepul sinov darsi", True),
    ]


def test_parallel_first_requests_add_the_defaults_once(teacher_client):
    results = run_in_parallel(*[lambda: list_templates(teacher_client)] * 4)

    assert [len(templates) for templates in results] == [4, 4, 4, 4]


def test_deleted_defaults_stay_deleted(teacher_client):
    for template in list_templates(teacher_client):
        teacher_client.delete(f"/invite-templates/{template['id']}")

    assert list_templates(teacher_client) == []


@pytest.mark.parametrize("body", ["Promokod", "{Code}", "{ code }", ""])
def test_body_without_the_placeholder_is_refused(teacher_client, body):
    response = post_template(teacher_client, body=body)

    assert response.json["fields"] == {"body": "missing_code_placeholder"}


def test_new_template_follows_the_defaults(teacher_client):
    post_template(teacher_client)

    assert list_templates(teacher_client)[4]["body"] == "Promokod {code}, {narx}"


def test_retried_creation_keeps_one_template_with_the_last_values(teacher_client):
    template_id = str(uuid4())
    post_template(teacher_client, id=template_id)
    post_template(teacher_client, id=template_id, name="Aksiya")

    assert [template["name"] for template in list_templates(teacher_client)[4:]] == ["Aksiya"]


def test_edit_is_stored(teacher_client):
    template_id = list_templates(teacher_client)[0]["id"]

    teacher_client.put(f"/invite-templates/{template_id}", json=TEMPLATE_BODY)

    assert list_templates(teacher_client)[0].items() >= TEMPLATE_BODY.items()


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_template_of_another_teacher_is_not_found(teacher_client, method):
    url = f"/invite-templates/{post_template(teacher_client).json['id']}"

    response = create_client(create_teacher()).open(url, method=method, json=TEMPLATE_BODY)

    assert response.status_code == 404


def test_query_count_does_not_grow_with_templates(teacher_client, count_queries):
    list_templates(teacher_client)
    expected_count = count_queries(lambda: list_templates(teacher_client))
    post_template(teacher_client)

    assert count_queries(lambda: list_templates(teacher_client)) == expected_count
