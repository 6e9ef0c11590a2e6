from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field
from pydantic_core import PydanticCustomError

from darsxona.api.pagination import Page
from darsxona.api.schemas import ClientId, QuerySchema, RequestSchema, ResponseSchema, Text
from darsxona.locales import Locale

CODE_PLACEHOLDER = "{code}"


def require_code_placeholder(body: str) -> str:
    if CODE_PLACEHOLDER not in body:
        raise PydanticCustomError("missing_code_placeholder", "String should contain {code}")
    return body


class InviteTemplateRequest(RequestSchema):
    """`body` must contain `{code}`. Other braces are plain text."""

    name: Annotated[Text, Field(min_length=1, max_length=80)]
    body: Annotated[Text, Field(max_length=1000), AfterValidator(require_code_placeholder)]
    is_promo: bool = False


class InviteTemplateCreateRequest(InviteTemplateRequest):
    id: ClientId


class InviteTemplateResponse(ResponseSchema):
    id: UUID
    teacher_id: UUID
    name: str
    body: str
    is_promo: bool


class InviteTemplatePage(Page[InviteTemplateResponse]):
    pass


class JoinPagePath(BaseModel):
    code: Annotated[str, Field(max_length=2000)]


class JoinPageQuery(QuerySchema):
    lang: Locale | None = None
