from darsxona.enrollments.schemas import EnrollmentChange
from darsxona.realtime.registry import ServerEvent

# Sent to the teacher and the student on a join, a removal and a restoration.
enrollment_changed_event = ServerEvent("enrollment:changed", EnrollmentChange)
