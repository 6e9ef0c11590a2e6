"""Routes that exist only in the development entry point."""

from flask import Blueprint, request

from darsxona.auth.contacts import is_email, normalize_email, normalize_phone
from darsxona.auth.schemas import ContactRequest
from darsxona.auth.service import get_or_create_account
from darsxona.auth.sessions import create_session
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from dev.code_log import find_code, find_last_contact

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.get("/codes")
def get_code() -> dict[str, str]:
    """Return the last code sent to `contact`, or to anyone (`{}` if none) if it is omitted."""
    contact = request.args.get("contact", "").strip() or find_last_contact()
    if not contact:
        return {}
    contact = normalize_email(contact) if is_email(contact) else normalize_phone(contact)
    if code := find_code(contact):
        return {"contact": contact, "code": code}
    raise NotFoundError("Code for contact", contact)


@blueprint.post("/sessions")
def create_test_session() -> dict[str, str]:
    """Return a token for `{phone or email, role?, locale?}`, creating the account if needed."""
    body = ContactRequest.model_validate(request.get_json())
    account_id, _ = get_or_create_account(body)
    token = create_session(body.role, account_id)
    db.session.commit()
    return {"token": token, "accountId": str(account_id)}
