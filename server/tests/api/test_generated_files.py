from pathlib import Path

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from darsxona.extensions import db

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def test_migrations_match_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_openapi_file_matches_routes(app, tmp_path):
    output_path = tmp_path / "openapi.json"

    app.test_cli_runner().invoke(args=["api", "export", str(output_path)])

    assert output_path.read_text() == OPENAPI_PATH.read_text(), "Run npm run generate:api"
