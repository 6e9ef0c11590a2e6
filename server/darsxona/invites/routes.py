from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.invites import service
from darsxona.invites.schemas import (
    InviteTemplateCreateRequest,
    InviteTemplatePage,
    InviteTemplateRequest,
    InviteTemplateResponse,
)

blueprint = create_blueprint("invite_templates", Role.TEACHER)


@blueprint.get("/invite-templates", responses={200: InviteTemplatePage})
def list_templates(query: PageQuery) -> InviteTemplatePage:
    """List the teacher's templates, oldest first. The first call adds the default ones."""
    return service.list_templates(get_account().id, query)


@blueprint.post("/invite-templates", responses={201: InviteTemplateResponse})
def create_template(body: InviteTemplateCreateRequest) -> tuple[InviteTemplateResponse, int]:
    template = service.create_template(get_account().id, body)
    return InviteTemplateResponse.model_validate(template), 201


@blueprint.put("/invite-templates/<uuid:id>", responses={200: InviteTemplateResponse})
def update_template(path: IdPath, body: InviteTemplateRequest) -> InviteTemplateResponse:
    template = service.update_template(get_account().id, path.id, body)
    return InviteTemplateResponse.model_validate(template)


@blueprint.delete("/invite-templates/<uuid:id>", responses={204: None})
def delete_template(path: IdPath) -> None:
    service.delete_template(get_account().id, path.id)
