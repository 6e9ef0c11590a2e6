from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base


class SocketConnection(Base):
    """An open socket on any API process. It has no foreign key, since it outlives its session."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(index=True)
    session_id: Mapped[UUID] = mapped_column(index=True)
