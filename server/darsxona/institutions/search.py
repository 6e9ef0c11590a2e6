"""Search over names, aliases and cities."""

from sqlalchemy import ColumnElement, and_, case, func, select, true

from darsxona.api.pagination import SortColumn, fetch_page
from darsxona.institutions.models import Institution
from darsxona.institutions.schemas import InstitutionPage, InstitutionQuery, InstitutionResponse
from darsxona.institutions.search_keys import TERM_SEPARATOR, normalize_text


def match_fragments(*fragments: str) -> ColumnElement[bool]:
    conditions = (Institution.search_key.contains(text, autoescape=True) for text in fragments)
    return and_(true(), *conditions)


def match_query(query_text: str) -> ColumnElement[bool]:
    """Match the institutions that contain every word of `query_text`."""
    return match_fragments(*normalize_text(query_text).split())


def build_rank(phrase: str) -> ColumnElement[int]:
    """Rank an exact name or alias first, then its prefix, whole words, word prefixes, the rest."""
    words = phrase.split()
    return case(
        (~match_fragments(*(f" {word}" for word in words)), 4),
        (match_fragments(f"{TERM_SEPARATOR} {phrase} {TERM_SEPARATOR}"), 0),
        (match_fragments(f"{TERM_SEPARATOR} {phrase}"), 1),
        (match_fragments(*(f" {word} " for word in words)), 2),
        else_=3,
    )


def search_institutions(query: InstitutionQuery) -> InstitutionPage:
    statement = select(Institution).where(Institution.archived_at.is_(None), match_query(query.q))
    phrase = normalize_text(query.q)
    # Within a rank, the shortest name has the fewest words that the query did not ask for.
    relevance = [build_rank(phrase), func.char_length(Institution.name)] if phrase else []
    sort_columns: list[SortColumn] = [*relevance, Institution.sort_key]
    rows, next_cursor = fetch_page(statement, sort_columns, query)
    items = [InstitutionResponse.model_validate(row[0]) for row in rows]
    return InstitutionPage(items=items, next_cursor=next_cursor)
