"""Invented institutions with unlike logos, and the two teachers' choices among them."""

from pathlib import Path

from darsxona.institutions.importing import import_institutions
from darsxona.institutions.service import find_institution
from dev.seed import lookups

INSTITUTION_NAMES_BY_EMAIL = {
    lookups.UZBEK_TEACHER_EMAIL: "Yulduz akademik litseyi",
    lookups.RUSSIAN_TEACHER_EMAIL: "Лицей точных наук «Зиё»",
}


def seed() -> None:
    import_institutions(Path(__file__).with_name("institutions.csv"), is_dry_run=False)
    for email, name in INSTITUTION_NAMES_BY_EMAIL.items():
        lookups.get_seed_teacher(email).institution = find_institution(name)
