import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from darsxona.clock import get_current_time
from darsxona.extensions import db
from darsxona.jobs import celery, enqueue_task
from darsxona.media.deletion import delete_unreferenced_media
from darsxona.media.images import convert_image
from darsxona.media.models import Media, MediaState
from darsxona.media.storage import get_original_path, get_processed_path, open_for_writing

logger = logging.getLogger(__name__)

PROCESSING_RETRY_INTERVAL = timedelta(seconds=30)
UNREFERENCED_RETENTION = timedelta(days=7)


def process_image(media_id: UUID) -> None:
    """Convert an image in state `PROCESSING`, unless another worker is converting it."""
    statement = select(Media).filter_by(id=media_id, state=MediaState.PROCESSING)
    media = db.session.scalar(statement.with_for_update(key_share=True, skip_locked=True))
    if media is None:
        return
    original_path = get_original_path(media_id)
    original_content = original_path.read_bytes()
    try:
        content = convert_image(original_content, media.content_type)
    except Exception as error:
        # A conversion that raised would raise again on each retry.
        logger.warning("Could not decode image %s: %s", media_id, type(error).__name__)
        media.state = MediaState.FAILED
    else:
        with open_for_writing(get_processed_path(media_id)) as file:
            file.write(content)
        media.state, media.size_bytes = MediaState.READY, len(content)
    db.session.commit()
    original_path.unlink(missing_ok=True)


@celery.task
def process_uploaded_image(media_id: str) -> None:
    process_image(UUID(media_id))


@celery.task
def enqueue_unprocessed_images() -> None:
    """Queue the images whose task was lost, because Redis was down or a worker was killed."""
    statement = select(Media.id).where(
        Media.state == MediaState.PROCESSING,
        Media.updated_at <= get_current_time() - PROCESSING_RETRY_INTERVAL,
    )
    for media_id in db.session.scalars(statement).all():
        enqueue_task(process_uploaded_image, str(media_id))


@celery.task
def delete_abandoned_media() -> None:
    """Delete unfinished uploads, and files that nothing uses."""
    delete_unreferenced_media(Media.updated_at <= get_current_time() - UNREFERENCED_RETENTION)


celery.add_periodic_task(PROCESSING_RETRY_INTERVAL.total_seconds(), enqueue_unprocessed_images.s())
celery.add_periodic_task(3600, delete_abandoned_media.s())
