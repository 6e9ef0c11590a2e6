"""Development entry point of gunicorn, Celery and the Flask CLI."""

from flask_cors import CORS

from darsxona.app import create_app
from darsxona.jobs import celery
from dev.chat_routes import blueprint as chat_blueprint
from dev.code_log import LoggingCodeSender
from dev.routes import blueprint
from dev.settings import load_dev_settings

__all__ = ["app", "celery"]

app = create_app(load_dev_settings(), LoggingCodeSender())
app.register_blueprint(blueprint)
app.register_blueprint(chat_blueprint)
# The browser preview runs on another loopback port.
CORS(app, origins=[r"^http://(localhost|127\.0\.0\.1):\d+$"], expose_headers="*", max_age=600)
