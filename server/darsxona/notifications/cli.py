import click
from flask.cli import AppGroup

from darsxona.api.cli_types import TextParameter
from darsxona.extensions import db
from darsxona.notifications.recording import record_broadcast
from darsxona.notifications.storage import push_notifications

TITLE_TYPE = TextParameter(max_length=120)
BODY_TYPE = TextParameter(max_length=1000)

commands = AppGroup("notifications", help="Send system updates.")


@commands.command("broadcast")
@click.option("--title-uz", required=True, type=TITLE_TYPE, help="Title in Uzbek.")
@click.option("--body-uz", required=True, type=BODY_TYPE, help="Body in Uzbek.")
@click.option("--title-ru", required=True, type=TITLE_TYPE, help="Title in Russian.")
@click.option("--body-ru", required=True, type=BODY_TYPE, help="Body in Russian.")
def send_broadcast(**texts: str) -> None:
    """Notify every teacher who has system updates turned on."""
    notifications = record_broadcast(**texts)
    db.session.commit()
    push_notifications(notifications)
    click.echo(f"Notified teachers: {len(notifications)}")
