import pytest
from PIL import Image


@pytest.fixture
def run_command(app):
    """A function that runs `flask institutions` with its arguments."""

    def run(*arguments):
        with app.app_context():
            return app.test_cli_runner().invoke(
                args=["institutions", *map(str, arguments)], catch_exceptions=False
            )

    return run


@pytest.fixture
def list_institutions(teacher_client):
    """A function that returns the picker's rows for a query."""
    return lambda q="": teacher_client.get("/institutions", query_string={"q": q}).json["items"]


@pytest.fixture
def write_logo(tmp_path):
    """A function that writes a logo of one colour and returns its path."""

    def write(color, file_name="logo.png"):
        path = tmp_path / file_name
        path.parent.mkdir(exist_ok=True)
        Image.new("RGB", (40, 40), color).save(path)
        return path

    return write
