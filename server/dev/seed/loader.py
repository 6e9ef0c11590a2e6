"""Runs the seed modules of this package. Each has a `seed()` function."""

import pkgutil
from importlib import import_module
from pathlib import Path

from sqlalchemy import select

from darsxona.extensions import db
from darsxona.teachers.models import Teacher


def seed_if_empty() -> None:
    """Run the modules named `step_<number>_<subject>` in order, unless a teacher exists."""
    if db.session.scalar(select(Teacher.id).limit(1)):
        return
    for module_info in pkgutil.iter_modules([str(Path(__file__).parent)]):
        if module_info.name.startswith("step_"):
            import_module(f"dev.seed.{module_info.name}").seed()
            db.session.commit()
