from io import BytesIO

import pytest

BANK = "# Столица Узбекистана?\n- Хива\n+ Ташкент\n"


def post_file(client, content, file_name="savollar.txt"):
    return client.post("/question-imports", data={"file": (BytesIO(content), file_name)})


def test_pasted_text_is_parsed(teacher_client):
    response = teacher_client.post("/question-imports", json={"text": BANK})

    assert response.json["questions"] == [
        {
            "line": 1,
            "text": "Столица Узбекистана?",
            "options": ["Хива", "Ташкент"],
            "correct": [1],
            "multi": False,
        }
    ]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1251"])
def test_text_file_is_decoded(teacher_client, encoding):
    response = post_file(teacher_client, BANK.encode(encoding), "САВОЛЛАР.TXT")

    assert response.json["questions"][0]["options"] == ["Хива", "Ташкент"]


def test_other_file_type_is_refused(teacher_client):
    response = post_file(teacher_client, b"%PDF", "savollar.pdf")

    assert (response.status_code, response.json["code"]) == (422, "unsupported_question_file")


def test_file_over_five_megabytes_is_refused(teacher_client):
    assert post_file(teacher_client, b"a" * (5 * 1024 * 1024 + 1)).status_code == 413


def test_text_over_five_megabytes_is_refused(teacher_client):
    response = teacher_client.post("/question-imports", json={"text": "a" * (5 * 1024 * 1024 + 1)})

    assert response.status_code == 413


def test_thousand_questions_are_read(teacher_client):
    assert len(post_file(teacher_client, BANK.encode() * 1000).json["questions"]) == 1000


def test_more_than_a_thousand_questions_are_refused(teacher_client):
    assert post_file(teacher_client, BANK.encode() * 1001).json["code"] == "too_many_questions"


def test_request_without_a_source_is_refused(teacher_client):
    assert teacher_client.post("/question-imports", json={}).json["fields"] == {"text": "missing"}


def test_student_cannot_import(student_client):
    assert student_client.post("/question-imports", json={"text": BANK}).status_code == 403


def test_utf_8_with_emoji_is_not_read_as_windows_1251(teacher_client):
    response = post_file(teacher_client, "Kim? 👨‍💻 ✅\n====\n#a\n====\nb".encode())

    assert response.json["questions"][0]["text"] == "Kim? 👨‍💻 ✅"
