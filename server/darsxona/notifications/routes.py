from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.notifications import service
from darsxona.notifications.schemas import NotificationPage, UnreadNotificationCount

blueprint = create_blueprint("notifications", Role.TEACHER)


@blueprint.get("/notifications", responses={200: NotificationPage})
def list_notifications(query: PageQuery) -> NotificationPage:
    """List the teacher's notifications, newest first."""
    return service.list_notifications(get_account().id, query)


@blueprint.get("/notifications/unread-count", responses={200: UnreadNotificationCount})
def count_unread() -> UnreadNotificationCount:
    return service.count_unread(get_account().id)


@blueprint.post("/notifications/<uuid:id>/read", responses={204: None})
def mark_read(path: IdPath) -> None:
    service.mark_read(get_account().id, path.id)


@blueprint.post("/notifications/read-all", responses={204: None})
def mark_all_read() -> None:
    service.mark_all_read(get_account().id)
