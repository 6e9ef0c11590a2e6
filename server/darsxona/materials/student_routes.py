from darsxona.api.blueprints import create_blueprint
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.materials import service
from darsxona.materials.schemas import MaterialPage, MaterialQuery

blueprint = create_blueprint("student_materials", Role.STUDENT)


@blueprint.get("/student/courses/<uuid:id>/materials", responses={200: MaterialPage})
def list_materials(path: IdPath, query: MaterialQuery) -> MaterialPage:
    """List the materials of the course and of its lessons, oldest first."""
    return service.list_student_materials(get_account().id, path.id, query)
