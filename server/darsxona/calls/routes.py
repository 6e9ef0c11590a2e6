from darsxona.api.blueprints import create_blueprint
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.calls.schemas import CurrentCallResponse, IceServersResponse
from darsxona.calls.service import find_open_call
from darsxona.calls.turn import list_ice_servers

blueprint = create_blueprint("calls", Role.TEACHER, Role.STUDENT)


@blueprint.get("/calls/current", responses={200: CurrentCallResponse})
def get_current_call() -> CurrentCallResponse:
    """Return the account's ringing or active call, for a client that has just connected."""
    return CurrentCallResponse.model_validate({"call": find_open_call(get_account().id)})


@blueprint.get("/calls/ice-servers", responses={200: IceServersResponse})
def get_ice_servers() -> IceServersResponse:
    """Return the operator's TURN server with short-lived credentials, if it is configured."""
    return IceServersResponse(ice_servers=list_ice_servers(get_account().id))
