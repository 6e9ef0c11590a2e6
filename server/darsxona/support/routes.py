from darsxona.api.blueprints import create_blueprint
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.extensions import limiter
from darsxona.support import service
from darsxona.support.schemas import SupportTicketRequest, SupportTicketResponse

TEACHER_TICKET_LIMIT = "20/hour"

blueprint = create_blueprint("support", Role.TEACHER)


@blueprint.post("/support-tickets", responses={201: SupportTicketResponse})
def create_ticket(body: SupportTicketRequest) -> tuple[SupportTicketResponse, int]:
    """Store a ticket. The worker e-mails it to the operator, and retries until that succeeds."""
    teacher_id = get_account().id
    with limiter.limit(TEACHER_TICKET_LIMIT, key_func=lambda: str(teacher_id)):
        ticket = service.create_ticket(teacher_id, body)
    return SupportTicketResponse.model_validate(ticket), 201
