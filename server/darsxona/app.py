"""The application factory."""

from flask_mail import Mail
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from darsxona.api.application import ApiApplication
from darsxona.auth.code_sender import CodeSender
from darsxona.config import Settings
from darsxona.errors import register_error_handlers
from darsxona.extensions import REDIS_TIMEOUT_OPTIONS, db, jwt, limiter
from darsxona.features import register_commands, register_features
from darsxona.jobs import configure_celery
from darsxona.realtime.server import configure_socket_server
from darsxona.request_log import register_request_log

MAX_BODY_BYTES = 1024 * 1024
# JIT compilation takes longer than any query here. The default random_page_cost of 4 models a
# spinning disk, and makes the planner scan every course's submissions to read those of one.
DATABASE_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"


def create_app(
    settings: Settings, code_sender: CodeSender | None, *, has_commands: bool = True
) -> ApiApplication:
    """Create the application. Without `code_sender`, sign-in is by e-mail only."""
    app = ApiApplication()
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            # The most recently used connection has the warmest caches.
            "pool_use_lifo": True,
            "pool_size": 10,
            "max_overflow": 5,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 2, "options": DATABASE_OPTIONS},
        },
        MAIL_DEFAULT_SENDER=("Darsxona", settings.mail_sender),
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            **REDIS_TIMEOUT_OPTIONS,
            "key_prefix": f"{settings.redis_key_prefix}:limits",
        },
    )
    app.extensions.update(
        settings=settings,
        code_sender=code_sender,
        redis=Redis.from_url(
            settings.redis_url, retry=Retry(NoBackoff(), 0), **REDIS_TIMEOUT_OPTIONS
        ),
    )

    register_request_log(app)
    db.init_app(app)
    jwt.init_app(app)
    limiter.init_app(app)
    Mail(app)
    configure_celery(app, settings)
    register_error_handlers(app)
    register_features(app)
    if has_commands:
        register_commands(app)
    configure_socket_server(app, settings)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
