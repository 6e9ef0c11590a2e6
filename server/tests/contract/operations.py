"""A valid request and the access policy of every route and socket event.

`$name` is the ID of that row of the scenario. `test_access.py` fails until a new route is listed.
"""

from dataclasses import dataclass

from tests.contract.policies import (
    ACTIVE_PARTICIPANTS,
    ACTIVE_STUDENTS,
    ANY_ACCOUNT,
    ANY_STUDENT,
    ANY_TEACHER,
    AUTHOR,
    OWNER,
    PARTICIPANTS,
    PUBLIC,
    STUDENTS,
    UPLOADER,
)


@dataclass(frozen=True)
class Operation:
    """`name` is `METHOD /url` or an event's name. `content` is a body that is not JSON."""

    name: str
    policy: dict[str, str]
    body: dict | None = None
    content: bytes | None = None
    content_type: str | None = None


COURSE = {"title": "Algebra", "audience": "class"}
LESSON = {"title": "Parabola", "topics": ["Uchi"]}
QUESTION = {"text": "2 + 2", "options": ["4", "5"], "correct": [0]}
TEST = {"title": "Nazorat ishi", "questions": [QUESTION]}
ANSWERS = {"answers": {"$question": [0]}}
TEMPLATE = {"name": "Taklif", "body": "Kod: {code}"}
CONTACTS = {"contacts": [{"name": "Aziz", "phone": "+998901112233"}]}
MESSAGE = {"id": "$new_id", "conversationId": "$conversation", "kind": "text", "text": "Salom"}
MULTIPART_TYPE = "multipart/form-data; boundary=part"
MULTIPART_FILE = (
    b'--part\r\nContent-Disposition: form-data; name="file"; filename="notes.txt"\r\n\r\n'
    b"Salom\r\n--part--\r\n"
)

OPERATIONS = [
    Operation("GET /health", PUBLIC),
    Operation("GET /auth/methods", PUBLIC),
    Operation("POST /auth/code", PUBLIC, {"email": "$new_id@example.com"}),
    Operation(
        "POST /auth/verify",
        dict.fromkeys(PUBLIC, "code_expired"),
        {"email": "$new_id@example.com", "code": "000000"},
    ),
    Operation("POST /auth/logout", ANY_ACCOUNT),
    Operation("GET /me", ANY_TEACHER),
    Operation("PUT /me", ANY_TEACHER, {"fullName": "Dilnoza Karimova"}),
    Operation("DELETE /me", ANY_TEACHER),
    Operation("POST /me/verification", OWNER, {"mediaId": "$image"}),
    Operation("GET /institutions", ANY_TEACHER),
    Operation("GET /institution-logos/$logo.png", PUBLIC),
    Operation("GET /courses", ANY_TEACHER),
    Operation("POST /courses", ANY_TEACHER, COURSE),
    Operation("GET /courses/$course", OWNER),
    Operation("PUT /courses/$course", OWNER, COURSE),
    Operation("DELETE /courses/$course", OWNER),
    Operation("GET /courses/$course/lessons", OWNER),
    Operation("POST /courses/$course/lessons", OWNER, LESSON),
    Operation("PUT /courses/$course/lesson-order", OWNER, {"lessonIds": ["$lesson"]}),
    Operation("GET /lessons/$lesson", OWNER),
    Operation("PUT /lessons/$lesson", OWNER, LESSON | {"version": 1}),
    Operation("POST /lessons/$lesson/duplicate", OWNER, {"courseId": "$course"}),
    Operation("DELETE /lessons/$lesson", OWNER),
    Operation("GET /courses/$course/materials", OWNER),
    Operation("POST /courses/$course/materials", OWNER, {"kind": "file", "mediaId": "$document"}),
    Operation("GET /materials/$material", OWNER),
    Operation("PUT /materials/$material", OWNER, {"title": "Masalalar"}),
    Operation("DELETE /materials/$material", OWNER),
    Operation("POST /materials/$material/share-link", OWNER),
    Operation("POST /media", ANY_ACCOUNT, content=MULTIPART_FILE, content_type=MULTIPART_TYPE),
    Operation("GET /media/$image", UPLOADER),
    Operation("GET /media/$document", PARTICIPANTS),
    Operation("GET /media/$document/content?$signed_query", PUBLIC),
    Operation("POST /uploads", ANY_ACCOUNT, {"fileName": "dars.mp4", "sizeBytes": 1024}),
    Operation("PUT /uploads/$upload?offset=0", UPLOADER, content=b"Salom"),
    Operation("DELETE /uploads/$upload", UPLOADER),
    Operation("GET /courses/$course/students", OWNER),
    Operation("DELETE /courses/$course/students/$student", OWNER),
    Operation("POST /courses/$course/students/$student/restore", OWNER),
    Operation("POST /courses/$course/invite-code", OWNER),
    Operation("GET /courses/$course/invited-contacts", OWNER),
    Operation("POST /courses/$course/invited-contacts", OWNER, CONTACTS),
    Operation("DELETE /invited-contacts/$contact", OWNER),
    Operation("GET /invite-templates", ANY_TEACHER),
    Operation("POST /invite-templates", ANY_TEACHER, TEMPLATE),
    Operation("PUT /invite-templates/$template", OWNER, TEMPLATE),
    Operation("DELETE /invite-templates/$template", OWNER),
    Operation("GET /join/$invite_code", PUBLIC),
    Operation("GET /courses/$course/tests", OWNER),
    Operation("POST /courses/$course/tests", OWNER, TEST),
    Operation("GET /tests/$open_test", OWNER),
    Operation("PUT /tests/$draft_test", OWNER, TEST),
    Operation("DELETE /tests/$draft_test", OWNER),
    Operation("POST /tests/$draft_test/publish", OWNER),
    Operation("POST /tests/$open_test/close", OWNER),
    Operation("POST /tests/$open_test/duplicate", OWNER),
    Operation("POST /question-imports", ANY_TEACHER, {"text": "2 + 2\n+4\n-5"}),
    Operation("GET /tests/$submitted_test/results", OWNER),
    Operation("GET /tests/$submitted_test/question-stats", OWNER),
    Operation("GET /tests/$submitted_test/submissions", OWNER),
    Operation("GET /submissions/$submission", OWNER),
    Operation("PUT /submissions/$submission/review", OWNER, {"finalScore": 9, "grade": 5}),
    Operation("GET /courses/$course/rating", OWNER),
    Operation("GET /courses/$course/rating.xlsx", OWNER),
    Operation("GET /courses/$course/students/$student/results", OWNER),
    Operation("GET /notifications", ANY_TEACHER),
    Operation("GET /notifications/unread-count", ANY_TEACHER),
    Operation("POST /notifications/$notification/read", OWNER),
    Operation("POST /notifications/read-all", ANY_TEACHER),
    Operation("POST /support-tickets", ANY_TEACHER, {"subject": "Savol", "text": "Salom"}),
    Operation("GET /student/me", ANY_STUDENT),
    Operation("PUT /student/me", ANY_STUDENT, {"fullName": "Madina Yusupova"}),
    Operation(
        "POST /student/enrollments",
        ANY_STUDENT | {"removed_student": "enrollment_removed"},
        {"code": "$invite_code"},
    ),
    Operation("GET /student/courses", ANY_STUDENT),
    Operation("GET /student/courses/$course", ACTIVE_STUDENTS),
    Operation("GET /student/courses/$course/lessons", ACTIVE_STUDENTS),
    Operation("GET /student/courses/$course/materials", ACTIVE_STUDENTS),
    Operation("GET /student/courses/$course/tests", ACTIVE_STUDENTS),
    Operation("GET /student/lessons/$lesson", ACTIVE_STUDENTS),
    Operation("POST /student/tests/$open_test/attempt", ACTIVE_STUDENTS),
    Operation("PUT /student/tests/$open_test/attempt", ACTIVE_STUDENTS, ANSWERS),
    Operation("POST /student/tests/$open_test/submission", ACTIVE_STUDENTS, ANSWERS),
    Operation("GET /student/submissions", ANY_STUDENT),
    Operation("GET /student/submissions/$submission", AUTHOR),
    Operation("GET /chat-contacts", ANY_TEACHER),
    Operation("GET /conversations", ANY_ACCOUNT),
    Operation(
        "POST /conversations",
        OWNER | dict.fromkeys(STUDENTS, "validation_failed"),
        {"studentId": "$student"},
    ),
    Operation(
        "POST /conversations",
        ACTIVE_STUDENTS | dict.fromkeys(["other_teacher", "teacher"], "validation_failed"),
        {"courseId": "$course"},
    ),
    Operation("GET /conversations/$conversation", PARTICIPANTS),
    Operation("GET /conversations/$conversation/messages", PARTICIPANTS),
    Operation("message:send", ACTIVE_PARTICIPANTS, MESSAGE),
    Operation(
        "conversation:read", PARTICIPANTS, {"conversationId": "$conversation", "sequence": 1}
    ),
    Operation("GET /calls/current", ANY_ACCOUNT),
    Operation("GET /calls/ice-servers", ANY_ACCOUNT),
    Operation("call:start", ACTIVE_PARTICIPANTS, {"conversationId": "$conversation"}),
    Operation("call:answer", PARTICIPANTS | {"teacher": "not_callee"}, {"callId": "$ended_call"}),
    Operation("call:heartbeat", PARTICIPANTS, {"callId": "$active_call"}),
    Operation("call:signal", PARTICIPANTS, {"callId": "$active_call", "type": "offer", "data": ""}),
    Operation("call:end", PARTICIPANTS, {"callId": "$active_call"}),
]


def get_operation_name(operation):
    return operation.name
