from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from darsxona.api.schemas import RequestSchema, ResponseSchema
from darsxona.auth.contacts import Email, Phone
from darsxona.auth.models import Role
from darsxona.locales import Locale


class ContactRequest(RequestSchema):
    phone: Phone | None = None
    email: Email | None = None
    role: Role = Role.TEACHER
    locale: Locale = Locale.UZ

    @model_validator(mode="after")
    def require_one_contact(self) -> Self:
        if (self.phone is None) == (self.email is None):
            raise PydanticCustomError("missing", "Exactly one of phone and email is required")
        return self

    @property
    def contact(self) -> str:
        return str(self.phone or self.email)


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class VerifyRequest(ContactRequest):
    """`locale` becomes the language of a new account."""

    code: Annotated[
        str, Field(max_length=6, pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)
    ]


class SignInMethodsResponse(ResponseSchema):
    phone: bool


class CodeResponse(ResponseSchema):
    """`isDelayed` means that the mail server or SMS gateway has not accepted the code yet."""

    resend_after_sec: int
    is_delayed: bool


class VerifyResponse(ResponseSchema):
    token: str
    account_id: UUID
    is_new_user: bool
