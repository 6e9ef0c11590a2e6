from datetime import datetime

from sqlalchemy import ARRAY, Text, event
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, PrimaryKey
from darsxona.institutions.logo_storage import build_logo_url
from darsxona.institutions.search_keys import build_search_key, build_sort_key


class Institution(Base):
    """`color` is the brand colour: the admin's if `has_custom_color`, otherwise `logo_color`."""

    __tablename__ = "institutions"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    city: Mapped[str | None]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    color: Mapped[str | None]
    has_custom_color: Mapped[bool] = mapped_column(default=False)
    logo_hash: Mapped[str | None]
    logo_color: Mapped[str | None]
    search_key: Mapped[str] = mapped_column(Text(collation="C"))
    sort_key: Mapped[str] = mapped_column(Text(collation="C"), unique=True)
    archived_at: Mapped[datetime | None]

    @property
    def logo_url(self) -> str | None:
        return build_logo_url(self.logo_hash) if self.logo_hash else None


@event.listens_for(Institution, "before_insert")
@event.listens_for(Institution, "before_update")
def update_keys(_mapper: object, _connection: object, institution: Institution) -> None:
    names = [institution.name, *(institution.aliases or [])]
    institution.search_key = build_search_key(names, institution.city)
    institution.sort_key = build_sort_key(institution.name, institution.city)
