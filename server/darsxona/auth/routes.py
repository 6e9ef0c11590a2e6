from darsxona.api.blueprints import create_blueprint
from darsxona.auth import service
from darsxona.auth.code_sender import get_code_sender
from darsxona.auth.models import Role
from darsxona.auth.schemas import (
    CodeResponse,
    ContactRequest,
    SignInMethodsResponse,
    VerifyRequest,
    VerifyResponse,
)
from darsxona.auth.sessions import get_account, revoke_session
from darsxona.extensions import limiter
from darsxona.realtime.connections import disconnect_session_sockets

# A whole school may share one address.
ADDRESS_CODE_LIMIT = "1000/hour"
ADDRESS_VERIFY_LIMIT = "3000/hour"
CONTACT_CODE_LIMIT = "10/hour"

public_blueprint = create_blueprint("auth")
session_blueprint = create_blueprint("session", Role.TEACHER, Role.STUDENT)


@public_blueprint.get("/auth/methods", responses={200: SignInMethodsResponse})
def get_sign_in_methods() -> SignInMethodsResponse:
    """Report whether sign-in by phone is available. E-mail always is."""
    return SignInMethodsResponse(phone=get_code_sender() is not None)


@public_blueprint.post("/auth/code", responses={200: CodeResponse})
def request_code(body: ContactRequest) -> CodeResponse:
    """Send a sign-in code. The response is the same whether or not the account exists."""
    with (
        limiter.limit(ADDRESS_CODE_LIMIT),
        limiter.limit(
            CONTACT_CODE_LIMIT,
            key_func=lambda: body.contact,
            deduct_when=lambda response: response.status_code == 200,
        ),
    ):
        return service.request_code(body)


@public_blueprint.post("/auth/verify", responses={200: VerifyResponse})
def verify_code(body: VerifyRequest) -> VerifyResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    with limiter.limit(ADDRESS_VERIFY_LIMIT):
        return service.verify_code(body)


@session_blueprint.post("/auth/logout", responses={204: None})
def sign_out() -> None:
    """Revoke the request's token and disconnect its sockets."""
    session_id = get_account().session_id
    revoke_session(session_id)
    disconnect_session_sockets(session_id)
