import pytest

from darsxona.clock import get_current_time
from darsxona.institutions.models import Institution
from tests.factories import save_row


@pytest.fixture
def search_names(list_institutions):
    return lambda query: [item["name"] for item in list_institutions(query)]


def create_institutions(*names):
    for name in names:
        save_row(Institution(name=name))


@pytest.mark.parametrize(
    "query",
    [
        "b",
        "bogishamol tabiiy",
        "Bogʻishamol tabiiy",
        "BOG’ISHAMOL",
        "bog´ishamol",
        "Боғишамол табиий",
        "лицей",
        "естественных",
        "BogTF",
        "litseyi fanlar bog'ishamol",
        "andijon tabiiy",
        "  «tabiiy»,\u00a0fanlar ",
    ],
)
def test_query_finds_institution(search_names, query):
    name = "Bog`ishamol tabiiy fanlar litseyi"
    save_row(Institution(name=name, city="Andijon", aliases=["Школа естественных наук", "BogTF"]))
    create_institutions("Ufq kolleji")

    assert search_names(query) == [name]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Qarshi kolleji", "Карши"),
        ("Oʻzbekiston kolleji", "Узбекистон"),
        ("Ўзбекистон коллежи", "o'zbekiston"),
        ("Лицей «Зиё»", "зие"),
        ("Лицей «Зиё»", "ziyo"),
        ("Yevropa maktabi", "европа"),
        ("Sirk kolleji", "цирк"),
        ("Bukhara College", "бухара"),
        ("Ájiniyaz kolleji", "ajiniyaz"),
        ("Школа №5", "школа 5"),
    ],
)
def test_search_ignores_script_and_keyboard_layout(search_names, name, query):
    create_institutions(name)

    assert search_names(query) == [name]


def test_every_query_word_must_match(search_names):
    create_institutions("Yulduz litseyi")

    assert search_names("yulduz maktabi") == []


def test_results_rank_exact_then_prefix_then_word_prefix_then_substring(search_names):
    expected = ["Nur", "Nurafshon akademik litseyi", "Oq Nurli", "Yangi Nur maktabi", "Oynur"]
    create_institutions(*reversed(expected))

    assert search_names("nur") == expected


def test_exact_alias_ranks_above_name_prefix(search_names):
    save_row(Institution(name="Yulduz akademik litseyi", aliases=["YAL"]))
    create_institutions("Yalpiz")

    assert search_names("yal") == ["Yulduz akademik litseyi", "Yalpiz"]


def test_name_prefix_ranks_above_city(search_names):
    save_row(Institution(name="Ufq", city="Xiva"))
    create_institutions("Xiva kolleji")

    assert search_names("xiva") == ["Xiva kolleji", "Ufq"]


@pytest.mark.parametrize(
    ("query", "expected"), [("%", "100% Bilim"), ("_", "IT_Park"), ("\\", "A\\B")]
)
def test_like_metacharacters_are_literal(search_names, query, expected):
    create_institutions("100% Bilim", "IT_Park", "A\\B")

    assert search_names(query) == [expected]


def test_empty_query_lists_in_natural_order(search_names):
    expected = ["2-maktab", "10-maktab", "Bilim", "Лицей", "Ufq"]
    create_institutions(*reversed(expected))

    assert search_names("") == expected


def test_archived_institution_is_not_listed(search_names):
    save_row(Institution(name="Ufq", archived_at=get_current_time()))

    assert search_names("") == []


@pytest.mark.parametrize("query", ["", "maktab"])
def test_pages_contain_each_institution_once(teacher_client, search_names, query):
    create_institutions("Maktab", "Maktab 1", "Maktab 2", "Ufq maktabi", "Oymaktab")
    names, parameters = [], {"q": query, "limit": 2}
    for _ in range(3):
        page = teacher_client.get("/institutions", query_string=parameters).json
        names += [item["name"] for item in page["items"]]
        parameters["cursor"] = page["nextCursor"]

    assert (names, parameters["cursor"]) == (search_names(query), None)


@pytest.mark.parametrize("parameters", [{"q": "a\x00"}, {"q": "a" * 201}, {"cursor": "x"}])
def test_invalid_parameter_is_rejected(teacher_client, parameters):
    assert teacher_client.get("/institutions", query_string=parameters).status_code == 422


def test_search_requires_a_session(anonymous_client):
    assert anonymous_client.get("/institutions").status_code == 401


def test_query_count_does_not_grow_with_rows(list_institutions, count_queries):
    create_institutions("1-maktab")
    expected = count_queries(list_institutions)
    create_institutions("2-maktab", "3-maktab")

    assert count_queries(list_institutions) == expected
