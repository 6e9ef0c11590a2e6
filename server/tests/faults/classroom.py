"""Accounts and a test on the production stack, created through its public API."""

import mailbox
import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import jwt
import psycopg

from dev.production_stack import wait_until

REQUEST_TIMEOUT_SEC = 60
QUESTION = {"text": "2 + 2", "options": ["4", "5"], "correct": [0], "multi": False, "points": 2}


@dataclass
class Account:
    id: str
    token: str
    client: httpx.Client

    def send(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(method, path, json=body, headers=headers)

    def request(self, method, path, body=None):
        return self.send(method, path, body).raise_for_status().json()


def create_http_client(stack):
    limits = httpx.Limits(max_keepalive_connections=0)
    return httpx.Client(base_url=stack.url, timeout=REQUEST_TIMEOUT_SEC, limits=limits)


def find_mailed_code(stack, email):
    for message in mailbox.Maildir(stack.mailbox_directory):
        if message["X-RcptTo"] == email:
            part = next(part for part in message.walk() if part.get_content_type() == "text/plain")
            return re.search(rb"\b\d{6}\b", part.get_payload(decode=True)).group().decode()
    return None


def sign_in_teacher(stack):
    """Sign in with a mailed code, which needs every process of the stack except beat."""
    client, email = create_http_client(stack), f"{uuid4().hex}@example.com"
    wait_until(lambda: client.post("/auth/code", json={"email": email}).status_code != 503)
    wait_until(lambda: find_mailed_code(stack, email))
    body = {"email": email, "code": find_mailed_code(stack, email)}
    session = client.post("/auth/verify", json=body).raise_for_status().json()
    return Account(session["accountId"], session["token"], client)


def insert_students(stack, client, course_id, student_count):
    """Insert enrolled students with sessions, because signing in each one is not under test."""
    students, expires_at = [], datetime.now(UTC) + timedelta(days=1)
    with psycopg.connect(stack.environment["DATABASE_URL"]) as connection:
        for _ in range(student_count):
            values = {"id": uuid4(), "course": course_id, "expires": expires_at}
            for statement in (
                "INSERT INTO students (id, full_name, locale, created_at)"
                " VALUES (%(id)s, 'Madina', 'uz', now())",
                "INSERT INTO enrollments (course_id, student_id, state, joined_at)"
                " VALUES (%(course)s, %(id)s, 'active', now())",
                "INSERT INTO auth_sessions (id, role, account_id, expires_at)"
                " VALUES (%(id)s, 'student', %(id)s, %(expires)s)",
            ):
                connection.execute(statement, values)
            claims = {"sub": str(values["id"]), "jti": str(values["id"])}
            token = jwt.encode(claims, stack.environment["SECRET_KEY"])
            students.append(Account(str(values["id"]), token, client))
    return students


@dataclass
class Classroom:
    teacher: Account
    students: list[Account]
    test_id: str
    correct_answers: dict


def create_classroom(stack, student_count):
    teacher = sign_in_teacher(stack)
    teacher.request("PUT", "/me", {"fullName": "Dilnoza Karimova", "specialty": "Algebra"})
    course = teacher.request("POST", "/courses", {"title": "Algebra", "audience": "class"})
    draft = teacher.request(
        "POST", f"/courses/{course['id']}/tests", {"title": "Sonlar", "questions": [QUESTION]}
    )
    teacher.request("POST", f"/tests/{draft['id']}/publish")
    students = insert_students(stack, teacher.client, course["id"], student_count)
    return Classroom(teacher, students, draft["id"], {draft["questions"][0]["id"]: [0]})
