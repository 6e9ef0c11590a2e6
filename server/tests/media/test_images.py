from io import BytesIO

import pytest
from PIL import Image

from darsxona.media import content, service
from darsxona.media.tasks import enqueue_unprocessed_images
from tests.media.samples import CAMERA_NAME, build_photo, encode_image, list_stored_files, post_file


def upload_and_decode(client, data):
    return Image.open(BytesIO(client.get(post_file(client, data).json["url"]).data))


@pytest.fixture
def unavailable_broker(monkeypatch):
    monkeypatch.setattr(service, "enqueue_task", lambda *_: False)
    monkeypatch.setattr(content, "PROCESSING_POLL_INTERVAL_SEC", 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF"])
def test_no_stored_file_keeps_exif(teacher_client, image_format):
    post_file(teacher_client, build_photo(image_format=image_format))

    assert [CAMERA_NAME.encode() in path.read_bytes() for path in list_stored_files()] == [False]


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_photo_is_rotated_upright(teacher_client, image_format):
    photo = build_photo((64, 48), image_format, orientation=6)

    assert upload_and_decode(teacher_client, photo).size == (48, 64)


def test_large_photo_is_resized(teacher_client):
    assert upload_and_decode(teacher_client, build_photo((5120, 1280))).size == (2560, 640)


def test_heic_becomes_jpeg(teacher_client):
    media = post_file(teacher_client, build_photo(image_format="HEIF"), "Доска.HEIC").json

    assert (media["fileName"], media["contentType"]) == ("Доска.jpg", "image/jpeg")


def test_transparency_is_kept(teacher_client):
    data = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "WEBP")

    assert upload_and_decode(teacher_client, data).getpixel((0, 0))[3] == 0


def test_16_bit_scan_keeps_its_brightness(teacher_client):
    data = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert upload_and_decode(teacher_client, data).getpixel((0, 0)) == (128, 128, 128)


def test_gif_keeps_its_animation(teacher_client):
    first, second = (Image.new("RGB", (8, 8), colour) for colour in ("red", "blue"))
    data = encode_image(first, "GIF", save_all=True, append_images=[second])

    assert upload_and_decode(teacher_client, data).n_frames == 2


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_001, 10_000), (15_000, 15_000)])
def test_image_over_100_megapixels_is_refused(teacher_client, size):
    response = post_file(teacher_client, encode_image(Image.new("1", size), "PNG"))

    assert (response.status_code, response.json["code"]) == (413, "image_too_many_pixels")


def test_corrupt_header_is_refused(teacher_client):
    response = post_file(teacher_client, b"\x89PNG\r\n\x1a\ncorrupt")

    assert (response.json["code"], list_stored_files()) == ("invalid_image", [])


def test_truncated_image_is_reported_after_processing(teacher_client):
    media = post_file(teacher_client, build_photo((800, 800))[:2000]).json

    assert teacher_client.get(f"/media/{media['id']}").json["code"] == "invalid_image"


@pytest.mark.usefixtures("unavailable_broker")
def test_unprocessed_image_is_not_served(teacher_client):
    response = teacher_client.get(post_file(teacher_client, build_photo()).json["url"])

    assert (response.status_code, response.json["code"]) == (503, "media_processing")


@pytest.mark.usefixtures("unavailable_broker")
def test_sweep_processes_image_whose_task_was_lost(teacher_client, advance_time):
    media = post_file(teacher_client, build_photo()).json
    advance_time(minutes=1)

    enqueue_unprocessed_images()

    assert teacher_client.get(media["url"]).status_code == 200
