from darsxona.notifications.schemas import UnreadNotificationCount
from darsxona.realtime.registry import ServerEvent

# Announces entries that were read or removed. A new entry is announced by a push.
notifications_changed_event = ServerEvent("notifications:changed", UnreadNotificationCount)
