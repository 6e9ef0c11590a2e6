from uuid import UUID

from darsxona.api.schemas import ResponseSchema
from darsxona.realtime.registry import ServerEvent
from darsxona.submissions.schemas import SubmissionScore


class NewSubmissionEvent(ResponseSchema):
    id: UUID
    test_id: UUID
    course_id: UUID
    student_id: UUID


new_submission_event = ServerEvent("submission:new", NewSubmissionEvent)
reviewed_submission_event = ServerEvent("submission:reviewed", SubmissionScore)
