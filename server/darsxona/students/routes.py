from darsxona.api.blueprints import create_blueprint
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.students import service
from darsxona.students.schemas import StudentProfileRequest, StudentProfileResponse

blueprint = create_blueprint("student_profile", Role.STUDENT)


@blueprint.get("/student/me", responses={200: StudentProfileResponse})
def get_profile() -> StudentProfileResponse:
    return StudentProfileResponse.model_validate(service.get_student(get_account().id))


@blueprint.put("/student/me", responses={200: StudentProfileResponse})
def update_profile(body: StudentProfileRequest) -> StudentProfileResponse:
    student = service.update_student_profile(get_account().id, body)
    return StudentProfileResponse.model_validate(student)
