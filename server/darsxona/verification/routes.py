from darsxona.api.blueprints import create_blueprint
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.teachers.schemas import ProfileResponse
from darsxona.verification import service
from darsxona.verification.schemas import VerificationRequest

blueprint = create_blueprint("verification", Role.TEACHER)


@blueprint.post("/me/verification", responses={200: ProfileResponse})
def submit_document(body: VerificationRequest) -> ProfileResponse:
    """Submit an uploaded document photo for review. The teacher then no longer owns the media."""
    return ProfileResponse.model_validate(service.submit_document(get_account().id, body.media_id))
