from flask import Response, send_file

from darsxona.api.blueprints import create_blueprint
from darsxona.auth.models import Role
from darsxona.errors import NotFoundError
from darsxona.institutions.logo_storage import get_logo_path
from darsxona.institutions.schemas import InstitutionPage, InstitutionQuery, LogoPath
from darsxona.institutions.search import search_institutions

LOGO_MAX_AGE_SEC = 365 * 86_400
PNG_RESPONSE = {"description": "The logo.", "content": {"image/png": {}}}

blueprint = create_blueprint("institutions", Role.TEACHER)
logo_blueprint = create_blueprint("institution_logos")


@blueprint.get("/institutions", responses={200: InstitutionPage})
def list_institutions(query: InstitutionQuery) -> InstitutionPage:
    """List institutions by name, or those that match `q` by relevance."""
    return search_institutions(query)


@logo_blueprint.get("/institution-logos/<logo_hash>.png", responses={200: PNG_RESPONSE})
def get_logo(path: LogoPath) -> Response:
    """Return a logo. It is public, because e-mails and the join page show it."""
    logo_path = get_logo_path(path.logo_hash)
    if not logo_path.is_file():
        raise NotFoundError("Logo", path.logo_hash)
    response = send_file(logo_path, max_age=LOGO_MAX_AGE_SEC, etag=path.logo_hash)
    response.cache_control.immutable = True
    return response
