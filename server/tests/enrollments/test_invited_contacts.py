from sqlalchemy import select

from darsxona.enrollments.models import InvitedContact
from darsxona.extensions import db
from tests.clients import create_client
from tests.factories import create_course, create_student, create_teacher

PHONE = "+998901112233"


def invite_phones(client, course, *phones):
    contacts = [{"name": "Aziza", "phone": phone} for phone in phones]
    return client.post(f"/courses/{course.id}/invited-contacts", json={"contacts": contacts})


def list_contacts(client, course):
    return client.get(f"/courses/{course.id}/invited-contacts").json["items"]


def list_phones(client, course):
    return [contact["phone"] for contact in list_contacts(client, course)]


def test_deleting_the_course_erases_its_contacts(teacher_client, course):
    invite_phones(teacher_client, course, PHONE)

    teacher_client.delete(f"/courses/{course.id}")

    assert db.session.scalars(select(InvitedContact)).all() == []


def test_formats_of_one_number_make_one_contact(teacher_client, course):
    invite_phones(teacher_client, course, "90 111 22 33", "+998 (90) 111-22-33")
    invite_phones(teacher_client, course, PHONE)

    assert list_phones(teacher_client, course) == [PHONE]


def test_invalid_number_is_named(teacher_client, course):
    response = invite_phones(teacher_client, course, PHONE, "103")

    assert response.json["fields"] == {"contacts.1.phone": "invalid_phone"}


def test_joining_ends_the_invitation_to_that_course_only(teacher_client, teacher, course):
    courses = [course, create_course(teacher)]
    for invited_course in courses:
        invite_phones(teacher_client, invited_course, PHONE)
    student_client = create_client(create_student(phone=PHONE))

    student_client.post("/student/enrollments", json={"code": course.invite_code})

    assert [list_phones(teacher_client, item) for item in courses] == [[], [PHONE]]


def test_number_with_an_account_is_listed_like_any_other(teacher_client, course):
    create_student(phone=PHONE, full_name="Madina Yusupova")

    invite_phones(teacher_client, course, PHONE)

    [contact] = list_contacts(teacher_client, course)
    assert (contact["name"], set(contact)) == ("Aziza", {"id", "name", "phone", "invitedAt"})


def test_deleted_contact_leaves_the_list(teacher_client, course):
    invite_phones(teacher_client, course, PHONE)

    teacher_client.delete(f"/invited-contacts/{list_contacts(teacher_client, course)[0]['id']}")

    assert list_contacts(teacher_client, course) == []


def test_contact_of_another_teacher_is_not_found(teacher_client, course):
    invite_phones(teacher_client, course, PHONE)
    url = f"/invited-contacts/{list_contacts(teacher_client, course)[0]['id']}"

    assert create_client(create_teacher()).delete(url).status_code == 404


def test_query_count_does_not_grow_with_contacts(teacher_client, course, count_queries):
    expected_count = count_queries(lambda: list_contacts(teacher_client, course))
    invite_phones(teacher_client, course, PHONE, "+998901112244")

    assert count_queries(lambda: list_contacts(teacher_client, course)) == expected_count
