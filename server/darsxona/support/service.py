"""Support tickets."""

from uuid import UUID

from sqlalchemy import select

from darsxona.api.idempotency import insert_if_absent
from darsxona.clock import get_current_time
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.jobs import enqueue_task
from darsxona.support.models import SupportTicket
from darsxona.support.schemas import SupportTicketRequest
from darsxona.support.tasks import send_due_tickets


def create_ticket(teacher_id: UUID, body: SupportTicketRequest) -> SupportTicket:
    insert_if_absent(
        SupportTicket,
        body.id,
        teacher_id=teacher_id,
        next_attempt_at=get_current_time(),
        **body.model_dump(exclude={"id"}),
    )
    ticket = db.session.scalar(select(SupportTicket).filter_by(id=body.id, teacher_id=teacher_id))
    if ticket is None:
        raise NotFoundError("Support ticket", body.id)
    db.session.commit()
    enqueue_task(send_due_tickets)
    return ticket
