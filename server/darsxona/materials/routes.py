from darsxona.api.blueprints import create_blueprint
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.materials import service
from darsxona.materials.schemas import (
    MaterialCreateRequest,
    MaterialPage,
    MaterialQuery,
    MaterialRenameRequest,
    MaterialResponse,
    MaterialShareLinkResponse,
)

blueprint = create_blueprint("materials", Role.TEACHER)


@blueprint.get("/courses/<uuid:id>/materials", responses={200: MaterialPage})
def list_materials(path: IdPath, query: MaterialQuery) -> MaterialPage:
    """List the materials of the course and of its lessons, oldest first."""
    return service.list_materials(get_account().id, path.id, query)


@blueprint.post("/courses/<uuid:id>/materials", responses={201: MaterialResponse})
def create_material(path: IdPath, body: MaterialCreateRequest) -> tuple[MaterialResponse, int]:
    return service.create_material(get_account().id, path.id, body), 201


@blueprint.get("/materials/<uuid:id>", responses={200: MaterialResponse})
def get_material(path: IdPath) -> MaterialResponse:
    return service.get_material(get_account().id, path.id)


@blueprint.put("/materials/<uuid:id>", responses={200: MaterialResponse})
def rename_material(path: IdPath, body: MaterialRenameRequest) -> MaterialResponse:
    return service.rename_material(get_account().id, path.id, body.title)


@blueprint.delete("/materials/<uuid:id>", responses={204: None})
def delete_material(path: IdPath) -> None:
    service.delete_material(get_account().id, path.id)


@blueprint.post("/materials/<uuid:id>/share-link", responses={200: MaterialShareLinkResponse})
def create_share_link(path: IdPath) -> MaterialShareLinkResponse:
    """Return a link that needs no session. The link of an uploaded file expires in 7 days."""
    return service.create_share_link(get_account().id, path.id)
