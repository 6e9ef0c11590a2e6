"""Events that the server publishes about a call, after the commit."""

from uuid import UUID

from darsxona.calls.models import Call, CallStatus
from darsxona.calls.schemas import CallResponse, CallSignal
from darsxona.extensions import db
from darsxona.locales import Locale
from darsxona.push.events import PushMessage, push_event
from darsxona.realtime.registry import ServerEvent
from darsxona.students.models import Student
from darsxona.teachers.models import Teacher

INCOMING_CALL_TEXTS = {Locale.UZ: "Kiruvchi videoqoʻngʻiroq", Locale.RU: "Входящий видеозвонок"}

STATUS_EVENTS = {
    CallStatus.RINGING: ServerEvent("call:ringing", CallResponse),
    CallStatus.ACTIVE: ServerEvent("call:answer", CallResponse),
    CallStatus.ENDED: ServerEvent("call:end", CallResponse),
    CallStatus.MISSED: ServerEvent("call:missed", CallResponse),
}
signal_event = ServerEvent("call:signal", CallSignal)


def publish_call_status(call: Call) -> None:
    response = CallResponse.model_validate(call)
    for account_id in (call.caller_id, call.callee_id):
        STATUS_EVENTS[call.status].publish(account_id, response)


def get_participant(account_id: UUID) -> Teacher | Student:
    return db.session.get(Teacher, account_id) or db.session.get_one(Student, account_id)


def announce_incoming_call(call: Call) -> None:
    message = PushMessage(
        type="call",
        title=get_participant(call.caller_id).full_name,
        body=INCOMING_CALL_TEXTS[get_participant(call.callee_id).locale],
        data={"callId": str(call.id), "conversationId": str(call.conversation_id)},
    )
    push_event.publish(call.callee_id, message)
