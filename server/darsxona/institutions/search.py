"""Search over names, aliases and cities."""

from sqlalchemy import ColumnElement, and_, case, func, select, true

from darsxona.api.pagination import SortColumn, fetch_page
from darsxona.institutions.models import Institution
from darsxona.institutions.schemas import InstitutionPage, InstitutionQuery, InstitutionResponse
from darsxona.institutions.search_keys import INDEXED_PREFIX_LENGTH, TERM_SEPARATOR, normalize_text

EXACT_RANK, PREFIX_RANK, WORD_PREFIX_RANK, SUBSTRING_RANK = range(4)


def match_fragments(*fragments: str) -> ColumnElement[bool]:
    conditions = (func.strpos(Institution.search_key, text) > 0 for text in fragments)
    return and_(true(), *conditions)


def match_query(query_text: str) -> ColumnElement[bool]:
    """Match the institutions that contain every word of `query_text`."""
    return match_fragments(*normalize_text(query_text).split())


def match_name_prefix(phrase: str) -> ColumnElement[bool]:
    """Match the institutions with a name or alias that starts with `phrase`."""
    indexed_match = Institution.name_prefixes.contains([phrase[:INDEXED_PREFIX_LENGTH]])
    if len(phrase) <= INDEXED_PREFIX_LENGTH:
        return indexed_match
    return indexed_match & match_fragments(f"{TERM_SEPARATOR} {phrase}")


def fetch_institutions(
    query: InstitutionQuery, condition: ColumnElement[bool], rank: ColumnElement[int] | None = None
) -> InstitutionPage:
    # Within a rank, the shortest name has the fewest words that the query did not ask for.
    relevance: list[SortColumn] = [] if rank is None else [rank, Institution.name_length]
    statement = select(Institution).where(Institution.archived_at.is_(None), condition)
    rows, next_cursor = fetch_page(statement, [*relevance, Institution.sort_key], query)
    items = [InstitutionResponse.model_validate(row[0]) for row in rows]
    return InstitutionPage(items=items, next_cursor=next_cursor)


def search_institutions(query: InstitutionQuery) -> InstitutionPage:
    phrase = normalize_text(query.q)
    if not phrase:
        return fetch_institutions(query, true())

    # A short query matches most rows. Its indexed prefix matches usually fill the page alone.
    is_exact = match_fragments(f"{TERM_SEPARATOR} {phrase} {TERM_SEPARATOR}")
    prefix_rank = case((is_exact, EXACT_RANK), else_=PREFIX_RANK)
    page = fetch_institutions(query, match_name_prefix(phrase), prefix_rank)
    if page.next_cursor:
        return page

    rank = case(
        (match_name_prefix(phrase), prefix_rank),
        (match_fragments(*(f" {word}" for word in phrase.split())), WORD_PREFIX_RANK),
        else_=SUBSTRING_RANK,
    )
    return fetch_institutions(query, match_query(query.q), rank)
