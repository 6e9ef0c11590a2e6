from darsxona.locales import Locale
from tests.clients import connect_socket, get_received_payloads
from tests.factories import create_teacher


def run_broadcast(app, title_ru="Обновление"):
    texts = ["--title-uz", "Yangilanish", "--body-uz", "Matn", "--body-ru", "Текст"]
    arguments = ["notifications", "broadcast", *texts, "--title-ru", title_ru]
    return app.test_cli_runner().invoke(args=arguments)


def test_each_teacher_is_pushed_their_language(app):
    sockets = [connect_socket(create_teacher(locale=locale)) for locale in Locale]

    run_broadcast(app)

    titles = [get_received_payloads(socket, "push")[0]["title"] for socket in sockets]
    assert titles == ["Yangilanish", "Обновление"]


def test_toggle_stops_system_updates(app, teacher):
    create_teacher(notify_system=False)

    assert run_broadcast(app).output == "Notified teachers: 1\n"


def test_blank_text_is_refused(app):
    assert "Invalid value for '--title-ru'" in run_broadcast(app, title_ru="  ").output
