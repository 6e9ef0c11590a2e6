from datetime import datetime

from sqlalchemy import Computed, Index, Text, event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, PrimaryKey
from darsxona.institutions.logo_storage import build_logo_url
from darsxona.institutions.search_keys import (
    build_prefixes,
    build_search_key,
    build_sort_key,
    build_terms,
)


class Institution(Base):
    """`color` is the brand colour: the admin's if `has_custom_color`, otherwise `logo_color`."""

    __tablename__ = "institutions"
    __table_args__ = (Index(None, "name_prefixes", postgresql_using="gin"),)

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    city: Mapped[str | None]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    color: Mapped[str | None]
    has_custom_color: Mapped[bool] = mapped_column(default=False)
    logo_hash: Mapped[str | None]
    logo_color: Mapped[str | None]
    name_length: Mapped[int] = mapped_column(Computed("char_length(name)", persisted=True))
    name_prefixes: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    search_key: Mapped[str] = mapped_column(Text(collation="C"), deferred=True)
    sort_key: Mapped[str] = mapped_column(Text(collation="C"), unique=True)
    archived_at: Mapped[datetime | None]

    @property
    def logo_url(self) -> str | None:
        return build_logo_url(self.logo_hash) if self.logo_hash else None


@event.listens_for(Institution, "before_insert")
@event.listens_for(Institution, "before_update")
def update_keys(_mapper: object, _connection: object, institution: Institution) -> None:
    name_terms = build_terms(institution.name, *(institution.aliases or []))
    institution.name_prefixes = build_prefixes(name_terms)
    institution.search_key = build_search_key(name_terms, build_terms(institution.city or ""))
    institution.sort_key = build_sort_key(institution.name, institution.city)
