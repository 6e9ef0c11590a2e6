"""Access policies. Each maps an actor to `ok` or to the error code that the actor receives.

`removed_student` is `student` after removal from the course. `classmate` is another active student
of the course, and `unrelated_student` studies with `other_teacher`.
"""

OK = "ok"
TEACHERS = ("other_teacher", "teacher")
STUDENTS = ("unrelated_student", "classmate", "removed_student", "student")
# The owners come last, because their requests may delete the subject.
ACTORS = ("anonymous", "other_teacher", *STUDENTS, "teacher")


def build_policy(role_members, permitted_actors):
    return (
        dict.fromkeys(ACTORS, "forbidden")
        | {"anonymous": "unauthorized"}
        | dict.fromkeys(role_members, "not_found")
        | dict.fromkeys(permitted_actors, OK)
    )


PUBLIC = dict.fromkeys(ACTORS, OK)
ANY_ACCOUNT = build_policy(TEACHERS + STUDENTS, TEACHERS + STUDENTS)
ANY_TEACHER = build_policy(TEACHERS, TEACHERS)
ANY_STUDENT = build_policy(STUDENTS, STUDENTS)
OWNER = build_policy(TEACHERS, ["teacher"])
UPLOADER = build_policy(TEACHERS + STUDENTS, ["teacher"])
ACTIVE_STUDENTS = build_policy(STUDENTS, ["classmate", "student"])
AUTHOR = build_policy(STUDENTS, ["student"])
PARTICIPANTS = build_policy(TEACHERS + STUDENTS, ["removed_student", "student", "teacher"])
ACTIVE_PARTICIPANTS = PARTICIPANTS | {"removed_student": "conversation_read_only"}
