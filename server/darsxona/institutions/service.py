"""The admin's operations on institutions."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, func, select, text

from darsxona.clock import get_current_time
from darsxona.extensions import db
from darsxona.institutions.admin_input import InstitutionInput
from darsxona.institutions.errors import InstitutionError
from darsxona.institutions.logo_storage import hash_logo, store_logo
from darsxona.institutions.models import Institution
from darsxona.institutions.search import match_query
from darsxona.institutions.search_keys import build_sort_key
from darsxona.teachers.models import Teacher


def describe_institution(institution: Institution) -> str:
    city = f", {institution.city}" if institution.city else ""
    archive_note = ", archived" if institution.archived_at else ""
    return f"{institution.name}{city} ({institution.id}{archive_note})"


def lock_institutions() -> None:
    """Serialise admin commands until the transaction ends. Readers are not blocked."""
    db.session.execute(text(f"LOCK TABLE {Institution.__tablename__} IN SHARE ROW EXCLUSIVE MODE"))


def find_institution(reference: str) -> Institution:
    """Return the institution whose ID or unique name is `reference`."""
    try:
        condition = Institution.id == UUID(reference)
    except ValueError:
        condition = Institution.sort_key.startswith(
            build_sort_key(reference, None), autoescape=True
        )
    matches = db.session.scalars(select(Institution).where(condition)).all()
    if not matches:
        raise InstitutionError(f"No institution has the ID or name {reference!r}.")
    if len(matches) > 1:
        header = f"{len(matches)} institutions are named {reference!r}. Give an ID:"
        raise InstitutionError("\n".join([header, *map(describe_institution, matches)]))
    return matches[0]


def list_institutions(query_text: str) -> Sequence[Row[Institution, int]]:
    """Return the matching institutions, archived ones included, each with its teacher count."""
    statement = (
        select(Institution, func.count(Teacher.id))
        .outerjoin(Teacher)
        .where(match_query(query_text))
        .group_by(Institution.id)
        .order_by(Institution.sort_key)
    )
    return db.session.execute(statement).all()


def apply_input(institution: Institution, values: InstitutionInput) -> None:
    given_fields = values.model_fields_set
    for field_name in given_fields & {"name", "city", "aliases", "color"}:
        setattr(institution, field_name, getattr(values, field_name))
    if "color" in given_fields:
        institution.has_custom_color = values.color is not None
    if "logo" in given_fields:
        institution.logo_hash = hash_logo(values.logo.png) if values.logo else None
        institution.logo_color = values.logo.color if values.logo else None
    if not institution.has_custom_color:
        institution.color = institution.logo_color


def save_institution(institution: Institution, values: InstitutionInput) -> Institution:
    """Apply `values` to a new or stored `institution`, and commit."""
    lock_institutions()
    apply_input(institution, values)
    sort_key = build_sort_key(institution.name, institution.city)
    with db.session.no_autoflush:
        duplicate = db.session.scalar(select(Institution).filter_by(sort_key=sort_key))
    if duplicate not in (None, institution):
        db.session.rollback()
        raise InstitutionError(f"{describe_institution(duplicate)} already exists.")
    if values.logo:
        store_logo(values.logo.png)
    db.session.add(institution)
    db.session.commit()
    return institution


def set_archived(institution: Institution, is_archived: bool) -> None:
    institution.archived_at = get_current_time() if is_archived else None
    db.session.commit()
