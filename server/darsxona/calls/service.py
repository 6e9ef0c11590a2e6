"""The call state machine. Every transition holds the lock on the call's row."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, or_, select

from darsxona.api.idempotency import insert_if_absent
from darsxona.auth.sessions import Account
from darsxona.calls.announcements import announce_incoming_call, publish_call_status, signal_event
from darsxona.calls.models import Call, CallEndReason, CallStatus
from darsxona.calls.schemas import CallSignal, CallSignalRequest, CallStartRequest
from darsxona.chat.access import get_own_conversation, require_active_enrollment
from darsxona.chat.messages import append_message, commit_message
from darsxona.chat.models import CallOutcome, MessageKind
from darsxona.clock import get_current_time
from darsxona.errors import ConflictError, NotFoundError
from darsxona.extensions import db

RING_TIMEOUT = timedelta(seconds=45)
HEARTBEAT_TIMEOUT = timedelta(seconds=30)

END_STATES = {
    CallEndReason.HUNG_UP: (CallStatus.ENDED, CallOutcome.COMPLETED),
    CallEndReason.CONNECTION_LOST: (CallStatus.ENDED, CallOutcome.COMPLETED),
    CallEndReason.DECLINED: (CallStatus.ENDED, CallOutcome.DECLINED),
    CallEndReason.CANCELLED: (CallStatus.MISSED, CallOutcome.MISSED),
    CallEndReason.TIMEOUT: (CallStatus.MISSED, CallOutcome.MISSED),
    CallEndReason.BUSY: (CallStatus.MISSED, CallOutcome.BUSY),
}


def build_party_filter(account_id: UUID) -> ColumnElement[bool]:
    return or_(Call.caller_id == account_id, Call.callee_id == account_id)


def finish_call(call: Call, reason: CallEndReason) -> None:
    """Close the locked `call` and write its log line in one transaction."""
    call.status, outcome = END_STATES[reason]
    call.end_reason = reason
    call.deadline_at = None
    is_lost = reason is CallEndReason.CONNECTION_LOST
    call.ended_at = min(call.caller_seen_at, call.callee_seen_at) if is_lost else get_current_time()
    conversation = get_own_conversation(call.caller_id, call.conversation_id, lock=True)
    log_line = append_message(
        conversation,
        uuid4(),
        sender_id=call.caller_id,
        kind=MessageKind.CALL,
        call_outcome=outcome,
        duration_sec=call.duration_sec,
    )
    commit_message(conversation, log_line)
    publish_call_status(call)


def lock_call(account_id: UUID, call_id: UUID) -> Call:
    """Lock a call of `account_id`. An overdue call is finished first, as the sweep would do."""
    call = db.session.scalar(
        select(Call)
        .where(Call.id == call_id, build_party_filter(account_id))
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if call is None:
        raise NotFoundError("Call", call_id)
    if call.deadline_at and call.deadline_at <= get_current_time():
        is_ringing = call.status is CallStatus.RINGING
        finish_call(call, CallEndReason.TIMEOUT if is_ringing else CallEndReason.CONNECTION_LOST)
    return call


def finish_overdue_calls() -> None:
    overdue_calls = select(Call.caller_id, Call.id).where(Call.deadline_at <= get_current_time())
    for caller_id, call_id in db.session.execute(overdue_calls).all():
        lock_call(caller_id, call_id)
        db.session.commit()


def find_open_call(account_id: UUID) -> Call | None:
    return db.session.scalar(
        select(Call).where(Call.deadline_at > get_current_time(), build_party_filter(account_id))
    )


def lock_accounts(*account_ids: UUID) -> None:
    """Serialise the call starts of `account_ids`. Sorting the keys prevents a deadlock."""
    for key in sorted(int.from_bytes(value.bytes[:8], signed=True) for value in account_ids):
        db.session.execute(select(func.pg_advisory_xact_lock(key)))


def start_call(account: Account, body: CallStartRequest) -> Call:
    """Ring the peer. If the peer is already ringing `account`, answer that call instead."""
    conversation = get_own_conversation(account.id, body.conversation_id)
    require_active_enrollment(conversation)
    callee_id = conversation.get_peer_id(account.id)
    lock_accounts(account.id, callee_id)

    open_call = find_open_call(account.id)
    if open_call and open_call.caller_id == callee_id:
        return answer_call(account, open_call.id)
    if open_call and open_call.id != body.id:
        raise ConflictError("call_in_progress", f"The account is already in call {open_call.id}.")

    is_callee_busy = find_open_call(callee_id) is not None
    is_new = insert_if_absent(
        Call,
        body.id,
        conversation_id=conversation.id,
        caller_id=account.id,
        callee_id=callee_id,
        status=CallStatus.RINGING,
        deadline_at=get_current_time() + RING_TIMEOUT,
    )
    call = lock_call(account.id, body.id)
    if is_new and is_callee_busy:
        finish_call(call, CallEndReason.BUSY)
    elif is_new:
        db.session.commit()
        publish_call_status(call)
        announce_incoming_call(call)
    return call


def answer_call(account: Account, call_id: UUID) -> Call:
    """Answer a ringing call. A call that is already closed is returned unchanged."""
    call = lock_call(account.id, call_id)
    if call.callee_id != account.id:
        raise ConflictError("not_callee", f"Only the callee can answer call {call_id}.")
    if call.status is CallStatus.ACTIVE and call.callee_session_id != account.session_id:
        raise ConflictError("call_answered_elsewhere", f"Another session answered call {call_id}.")
    if call.status is CallStatus.RINGING:
        now = get_current_time()
        call.status = CallStatus.ACTIVE
        call.callee_session_id = account.session_id
        call.answered_at = call.caller_seen_at = call.callee_seen_at = now
        call.deadline_at = now + HEARTBEAT_TIMEOUT
        db.session.commit()
        publish_call_status(call)
    return call


def end_call(account: Account, call_id: UUID) -> Call:
    """Hang up, cancel or decline, according to the call's status and the account's side."""
    call = lock_call(account.id, call_id)
    is_caller = call.caller_id == account.id
    if call.status is CallStatus.ACTIVE:
        finish_call(call, CallEndReason.HUNG_UP)
    elif call.status is CallStatus.RINGING:
        finish_call(call, CallEndReason.CANCELLED if is_caller else CallEndReason.DECLINED)
    return call


def record_heartbeat(account: Account, call_id: UUID) -> Call:
    call = lock_call(account.id, call_id)
    if call.status is CallStatus.ACTIVE:
        if call.caller_id == account.id:
            call.caller_seen_at = get_current_time()
        else:
            call.callee_seen_at = get_current_time()
        call.deadline_at = min(call.caller_seen_at, call.callee_seen_at) + HEARTBEAT_TIMEOUT
        db.session.commit()
    return call


def relay_signal(account: Account, body: CallSignalRequest) -> Call:
    call = lock_call(account.id, body.call_id)
    if call.status is not CallStatus.ACTIVE:
        raise ConflictError("call_not_active", f"Call {call.id} has status {call.status}.")
    db.session.commit()
    peer_id = call.callee_id if call.caller_id == account.id else call.caller_id
    signal_event.publish(peer_id, CallSignal.model_validate(body))
    return call
