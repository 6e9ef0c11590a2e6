"""Normalisation of phone numbers and e-mail addresses."""

from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from darsxona.api.schemas import Text

DEFAULT_REGION = "UZ"


def normalize_phone(value: str) -> str:
    """Return `value` in E.164 form. A number without a country code is Uzbek."""
    error = PydanticCustomError("invalid_phone", "Input is not a valid phone number")
    try:
        number = phonenumbers.parse(value, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        raise error from None
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(value: str) -> str:
    try:
        address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise PydanticCustomError("invalid_email", "Input is not a valid e-mail address") from None
    return str(address.ascii_email).lower()


def is_email(contact: str) -> bool:
    return "@" in contact


Phone = Annotated[Text, Field(max_length=40), AfterValidator(normalize_phone)]
Email = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
