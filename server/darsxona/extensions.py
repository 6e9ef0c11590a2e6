"""Flask extension instances. `create_app` binds them to the application."""

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from darsxona.database import Base

REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.4, "socket_connect_timeout": 0.4}

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
limiter = Limiter(get_remote_address, swallow_errors=True, in_memory_fallback_enabled=True)
socketio = SocketIO()
