import os
import subprocess
import sys

import httpx

from dev.production_stack import SERVER_DIRECTORY
from tests.faults.classroom import create_classroom, find_mailed_code
from tests.faults.test_crashes import submit_and_chat


def run_python(code, environment):
    return subprocess.run(
        [sys.executable, "-c", code],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )


def test_entry_refuses_to_start_without_secret_key(stack):
    result = run_python("import wsgi", stack.environment | {"SECRET_KEY": ""})

    assert (result.returncode, result.stderr) == (
        1,
        "Invalid settings:\nSECRET_KEY: Field required\n",
    )


def test_entry_imports_no_development_code(stack):
    result = run_python(
        "import sys, wsgi; print({'dev', 'tests'} & set(sys.modules))", stack.environment
    )

    assert result.stdout == "set()\n"


def test_entry_has_no_test_login(stack):
    assert (
        httpx.post(f"{stack.url}/dev/sessions", json={"email": "a@example.com"}).status_code == 404
    )


def test_logs_hold_no_code_token_or_message_text(stack):
    classroom = create_classroom(stack, 1)
    _, message = submit_and_chat(stack, classroom, classroom.students[0])
    code = find_mailed_code(stack, classroom.teacher.request("GET", "/me")["email"])

    log_words = (
        (stack.read_log("api") + stack.read_log("worker"))
        .replace("'", " ")
        .replace('"', " ")
        .split()
    )

    assert "/auth/verify" in log_words
    assert not {code, classroom.teacher.token, message["text"]} & set(log_words)
