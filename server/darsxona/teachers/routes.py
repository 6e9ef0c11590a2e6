from darsxona.api.blueprints import create_blueprint
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.teachers import service
from darsxona.teachers.deletion import delete_account
from darsxona.teachers.schemas import ProfileRequest, ProfileResponse

blueprint = create_blueprint("profile", Role.TEACHER)


@blueprint.get("/me", responses={200: ProfileResponse})
def get_profile() -> ProfileResponse:
    return ProfileResponse.model_validate(service.get_teacher(get_account().id))


@blueprint.put("/me", responses={200: ProfileResponse})
def update_profile(body: ProfileRequest) -> ProfileResponse:
    return ProfileResponse.model_validate(service.update_profile(get_account().id, body))


@blueprint.delete("/me", responses={204: None})
def delete_profile() -> None:
    """Erase the teacher with their courses, chats and files, and revoke all their tokens."""
    delete_account(get_account().id)
