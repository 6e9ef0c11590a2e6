"""Every error code of the server has a text in the app, or an entry in the student API's manual."""

import ast
import json
import re
from pathlib import Path

import pytest

from darsxona.errors import HTTP_ERROR_CODES
from darsxona.locales import Locale
from darsxona.media.models import MediaKind

PROJECT_DIRECTORY = Path(__file__).parents[3]
# The callables that take an error code. Field-level codes come from `PydanticCustomError`.
ERROR_FACTORY_PATTERN = re.compile(r"(?!Pydantic)\w+Error|reject_until")
STUDENT_ONLY_CODES = {
    "already_submitted",
    "attempt_expired",
    "attempt_not_started",
    "course_archived",
    "enrollment_removed",
    "invite_code_invalid",
    "test_closed",
    "test_not_open",
}


def find_literal_codes(source_path):
    return {
        constant.value
        for call in ast.walk(ast.parse(source_path.read_text()))
        if isinstance(call, ast.Call) and ERROR_FACTORY_PATTERN.fullmatch(ast.unparse(call.func))
        for constant in call.args
        if isinstance(constant, ast.Constant) and re.fullmatch("[a-z_]+", str(constant.value))
    }


@pytest.fixture(scope="module")
def error_codes():
    source_paths = (PROJECT_DIRECTORY / "server/darsxona").rglob("*.py")
    computed_codes = {
        "bad_request",
        "storage_full",
        *HTTP_ERROR_CODES.values(),
        *(f"{kind}_too_large" for kind in MediaKind),
    }
    return computed_codes.union(*map(find_literal_codes, source_paths))


@pytest.mark.parametrize("locale", Locale)
def test_every_code_of_a_teacher_is_translated(error_codes, locale):
    translated_codes = {
        code
        for path in (PROJECT_DIRECTORY / "src/locales" / locale).glob("*.json")
        for code in json.loads(path.read_text()).get("errors", {})
    }

    assert error_codes - translated_codes == STUDENT_ONLY_CODES


def test_every_code_of_a_student_is_documented():
    manual = (PROJECT_DIRECTORY / "docs/student-api.md").read_text()

    assert {code for code in STUDENT_ONLY_CODES if f"`{code}`" not in manual} == set()
