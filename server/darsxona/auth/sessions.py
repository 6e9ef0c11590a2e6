"""Session tokens: issue, check and revoke."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from typing import cast
from uuid import UUID, uuid4

from flask import g, request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select

from darsxona.auth.models import AuthSession, Role
from darsxona.clock import get_current_time
from darsxona.errors import ForbiddenError, UnauthorizedError
from darsxona.extensions import db

SESSION_LIFETIME = timedelta(days=90)

SESSION_LOOKUP = select(AuthSession.account_id, AuthSession.role, AuthSession.id).where(
    AuthSession.id == bindparam("session_id")
)


@dataclass(frozen=True)
class Account:
    """The authenticated teacher or student."""

    id: UUID
    role: Role
    session_id: UUID


def create_session(role: Role, account_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.add(
        AuthSession(id=session_id, role=role, account_id=account_id, expires_at=expires_at)
    )
    return cast(
        str,
        create_access_token(
            str(account_id),
            expires_delta=SESSION_LIFETIME,
            additional_claims={"jti": str(session_id)},
        ),
    )


def authenticate_token(token: str) -> Account:
    try:
        session_id = UUID(decode_token(token)["jti"])
    except (PyJWTError, JWTExtendedException, ValueError) as error:
        raise UnauthorizedError("unauthorized", "The token is invalid or expired.") from error
    row = db.session.execute(SESSION_LOOKUP, {"session_id": session_id}).first()
    if row is None:
        raise UnauthorizedError("unauthorized", "The token was revoked.")
    return Account(*row)


def authenticate_request(roles: Collection[Role]) -> None:
    authorization = request.authorization
    if authorization is None or not authorization.token:
        raise UnauthorizedError("unauthorized", "The Authorization header has no Bearer token.")
    account = authenticate_token(authorization.token)
    if account.role not in roles:
        raise ForbiddenError("forbidden", f"Role {account.role} may not call this route.")
    g.account = account


def get_account() -> Account:
    return cast(Account, g.account)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()
