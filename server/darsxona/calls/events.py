"""Socket events that call clients send. Each acknowledgement is the call's current state."""

from darsxona.auth.sessions import Account
from darsxona.calls import service
from darsxona.calls.schemas import CallReference, CallResponse, CallSignalRequest, CallStartRequest
from darsxona.realtime.registry import register_client_event


@register_client_event("call:start", CallStartRequest, CallResponse)
def start_call(account: Account, body: CallStartRequest) -> CallResponse:
    return CallResponse.model_validate(service.start_call(account, body))


@register_client_event("call:answer", CallReference, CallResponse)
def answer_call(account: Account, body: CallReference) -> CallResponse:
    return CallResponse.model_validate(service.answer_call(account, body.call_id))


@register_client_event("call:end", CallReference, CallResponse)
def end_call(account: Account, body: CallReference) -> CallResponse:
    return CallResponse.model_validate(service.end_call(account, body.call_id))


@register_client_event("call:heartbeat", CallReference, CallResponse)
def record_heartbeat(account: Account, body: CallReference) -> CallResponse:
    return CallResponse.model_validate(service.record_heartbeat(account, body.call_id))


@register_client_event("call:signal", CallSignalRequest, CallResponse)
def relay_signal(account: Account, body: CallSignalRequest) -> CallResponse:
    return CallResponse.model_validate(service.relay_signal(account, body))
