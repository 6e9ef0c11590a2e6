"""Delivery of support tickets to `SUPPORT_EMAIL`."""

import logging
from datetime import timedelta

from flask_mail import Message
from sqlalchemy import select

from darsxona.clock import get_current_time
from darsxona.context import get_settings
from darsxona.extensions import db
from darsxona.jobs import celery
from darsxona.mail import send_mail
from darsxona.support.models import SupportTicket

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(minutes=1)


def build_ticket_email(ticket: SupportTicket) -> Message:
    teacher = ticket.teacher
    details = {
        "Teacher": teacher.full_name,
        "E-mail": teacher.email,
        "Phone": teacher.phone,
        "Language": teacher.locale,
        "Device": ticket.device_model,
        "Operating system": ticket.operating_system,
        "App version": ticket.app_version,
        "Created": ticket.created_at.isoformat(timespec="seconds"),
        "Ticket ID": ticket.id,
    }
    footer = "\n".join(f"{label}: {value}" for label, value in details.items() if value)
    # A header cannot contain a line break.
    subject = " ".join(ticket.subject.split())
    return Message(
        f"[Darsxona] {subject}",
        recipients=[get_settings().support_email],
        reply_to=teacher.email,
        body=f"{ticket.text}\n\n{footer}\n",
    )


def lock_due_ticket() -> SupportTicket | None:
    statement = (
        select(SupportTicket)
        .where(SupportTicket.next_attempt_at <= get_current_time())
        .order_by(SupportTicket.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return db.session.scalar(statement)


@celery.task
def send_due_tickets() -> None:
    """Send the due tickets. The first failure ends the run, which limits the wait for SMTP."""
    while ticket := lock_due_ticket():
        try:
            send_mail(build_ticket_email(ticket))
        except OSError as error:
            logger.error("Delivery failed for support ticket %s: %s", ticket.id, type(error))
            ticket.next_attempt_at = get_current_time() + RETRY_INTERVAL
            db.session.commit()
            return
        ticket.next_attempt_at = None
        db.session.commit()


celery.add_periodic_task(60, send_due_tickets.s())
