"""Sample files and request helpers of the media tests."""

from io import BytesIO
from random import Random
from uuid import uuid4

from PIL import ExifTags, Image

from darsxona.context import get_settings

MP4_HEADER = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom"
PDF_HEADER = b"%PDF-1.7\n"
CAMERA_NAME = "SampleCamera"


def build_file(header, size_bytes=100_000):
    return header + Random(0).randbytes(size_bytes - len(header))


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(size=(64, 48), image_format="JPEG", orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = CAMERA_NAME
    return encode_image(Image.new("RGB", size, "teal"), image_format, exif=exif.tobytes())


def post_file(client, content, file_name="file.bin", content_type="application/octet-stream"):
    return client.post("/media", data={"file": (BytesIO(content), file_name, content_type)})


def start_upload(client, size_bytes, upload_id=None, content_type="video/mp4"):
    body = {
        "id": upload_id or str(uuid4()),
        "fileName": "Урок 1.mp4",
        "contentType": content_type,
        "sizeBytes": size_bytes,
    }
    return client.post("/uploads", json=body)


def put_chunk(client, upload_id, offset, content, **options):
    return client.put(f"/uploads/{upload_id}?offset={offset}", data=content, **options)


def list_stored_files():
    return [path for path in get_settings().media_directory.rglob("*") if path.is_file()]
