"""Health check for load balancers and monitoring."""

from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from darsxona.api.blueprints import create_blueprint
from darsxona.api.schemas import ResponseSchema
from darsxona.context import get_redis
from darsxona.extensions import db

blueprint = create_blueprint("health")


class HealthResponse(ResponseSchema):
    database: bool
    redis: bool


def check_database() -> bool:
    try:
        db.session.execute(select(1))
    except OperationalError:
        return False
    return True


def check_redis() -> bool:
    try:
        return bool(get_redis().ping())
    except RedisError:
        return False


@blueprint.get("/health", responses={200: HealthResponse, 503: HealthResponse})
def get_health() -> tuple[HealthResponse, int]:
    """Report each service. The status is 503 only without the database, which every route needs."""
    health = HealthResponse(database=check_database(), redis=check_redis())
    return health, 200 if health.database else 503
