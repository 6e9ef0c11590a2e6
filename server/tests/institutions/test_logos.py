import base64
import io

import pytest
from PIL import ExifTags, Image, ImageColor, ImageDraw

from darsxona.institutions.errors import InstitutionError
from darsxona.institutions.logos.processing import BACKDROP_COLOR, process_logo

TEAL = "#0F8B7E"
TRANSPARENT = (0, 0, 0, 0)


def draw_logo(size=(200, 100), color=TEAL, background=TRANSPARENT, margin=300):
    width, height = size
    image = Image.new("RGBA", (width + 2 * margin, height + 2 * margin), background)
    ImageDraw.Draw(image).ellipse((margin, margin, margin + width - 1, margin + height - 1), color)
    return image


def open_png(logo):
    return Image.open(io.BytesIO(logo.png))


def get_aspect_ratio(logo):
    image = open_png(logo)
    return image.width / image.height


@pytest.fixture
def process_image(tmp_path):
    def process(image, file_name="logo.png", **options):
        image.save(tmp_path / file_name, **options)
        return process_logo(tmp_path / file_name)

    return process


@pytest.fixture
def process_svg(tmp_path):
    def process(content, attributes='viewBox="0 0 400 100"', prolog=""):
        namespaces = 'xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"'
        path = tmp_path / "logo.svg"
        path.write_text(f"{prolog}<svg {namespaces} {attributes}>{content}</svg>")
        return process_logo(path)

    return process


@pytest.mark.parametrize(
    ("file_name", "mode", "background"),
    [
        ("logo.png", "RGBA", TRANSPARENT),
        ("logo.png", "P", TRANSPARENT),
        ("logo.png", "RGBA", "white"),
        ("logo.webp", "RGBA", TRANSPARENT),
        ("logo.jpg", "RGB", "white"),
        ("logo.jpg", "CMYK", "white"),
    ],
)
def test_format_is_trimmed_and_keeps_its_color(process_image, file_name, mode, background):
    logo = process_image(draw_logo(background=background).convert(mode), file_name)

    assert get_aspect_ratio(logo) == pytest.approx(2, rel=0.05)
    assert ImageColor.getrgb(logo.color) == pytest.approx(ImageColor.getrgb(TEAL), abs=4)


@pytest.mark.parametrize(
    ("size", "expected"), [((800, 100), (384, 48)), ((100, 400), (96, 384)), ((16, 16), (384, 384))]
)
def test_logo_is_scaled_without_distortion(process_image, size, expected):
    assert open_png(process_image(draw_logo(size))).size == expected


def test_exif_rotation_is_applied(process_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    logo = process_image(draw_logo(background="white").convert("RGB"), "logo.jpg", exif=exif)

    assert get_aspect_ratio(logo) == pytest.approx(0.5, rel=0.05)


def test_16_bit_grey_keeps_its_tone(process_image):
    logo = process_image(Image.new("I;16", (20, 20), 100 * 257))

    assert open_png(logo).getpixel((10, 10)) == (100, 100, 100, 255)


def test_colored_background_is_trimmed_to_a_padding(process_image):
    image = open_png(process_image(draw_logo((100, 100), "white", TEAL)))

    assert image.getpixel((20, 192)) == ImageColor.getcolor(TEAL, "RGBA")
    assert image.getpixel((70, 192)) == (255, 255, 255, 255)


def test_white_logo_gets_a_dark_backdrop(process_image):
    image = open_png(process_image(draw_logo(color="white")))

    assert image.getpixel((192, 192)) == (255, 255, 255, 255)
    assert image.getpixel((192, 20)) == ImageColor.getcolor(BACKDROP_COLOR, "RGBA")


def test_white_detail_inside_a_colored_shape_gets_no_backdrop(process_image):
    source = draw_logo((100, 100), margin=0)
    ImageDraw.Draw(source).ellipse((10, 10, 90, 90), "white")

    assert open_png(process_image(source)).getpixel((30, 30))[3] == 0


@pytest.mark.parametrize("color", ["black", "#777777", "white"])
def test_grey_logo_has_no_color(process_image, color):
    assert process_image(draw_logo(color=color)).color is None


def test_dominant_color_is_the_largest_colored_area(process_image):
    source = Image.new("RGB", (100, 100), "black")
    source.paste(TEAL, (0, 0, 30, 100))
    source.paste("red", (30, 0, 45, 100))

    assert process_image(source).color == TEAL


@pytest.mark.parametrize("background", [TRANSPARENT, "white"])
def test_blank_logo_is_rejected(process_image, background):
    with pytest.raises(InstitutionError, match="is blank"):
        process_image(Image.new("RGBA", (50, 50), background))


def test_oversized_image_is_rejected(process_image):
    with pytest.raises(InstitutionError, match="exceeds 50 megapixels"):
        process_image(Image.new("1", (8000, 8000)))


@pytest.mark.parametrize("file_name", ["logo.png", "logo.svg"])
def test_file_that_is_no_image_is_rejected(tmp_path, file_name):
    (tmp_path / file_name).write_text("name,city")

    with pytest.raises(InstitutionError, match=f"cannot read .*{file_name}"):
        process_logo(tmp_path / file_name)


@pytest.mark.parametrize("attributes", ['viewBox="0 0 400 100"', 'width="100mm" height="25mm"'])
def test_svg_becomes_a_trimmed_png(process_svg, attributes):
    logo = process_svg(f'<rect x="9" y="9" width="90" height="30" fill="{TEAL}"/>', attributes)

    assert (open_png(logo).format, logo.color) == ("PNG", TEAL)
    assert get_aspect_ratio(logo) == pytest.approx(3, rel=0.02)


def test_svg_text_in_a_missing_font_is_drawn(process_svg):
    text = f'<text y="80" font-size="80" font-family="Missing" fill="{TEAL}">Зиё</text>'

    assert process_svg(text).color == TEAL


def test_svg_may_embed_a_png(process_svg, write_logo):
    data = base64.b64encode(write_logo(TEAL).read_bytes()).decode()

    logo = process_svg(f'<image width="40" height="40" href="data:image/png;base64,{data}"/>')

    assert logo.color == TEAL


@pytest.mark.parametrize(
    "template",
    [
        '<image width="40" height="40" href="{path}"/>',
        '<image width="40" height="40" xlink:href="file://{path}"/>',
        '<image width="40" height="40" href="logo.png"/>',
        '<image width="40" height="40" href="data:image/svg+xml;base64,PHN2Zy8+"/>',
        '<filter id="f"><feImage href="{path}"/></filter>',
        '<use href="{path}#shape"/>',
    ],
)
def test_svg_with_an_external_reference_is_rejected(process_svg, write_logo, template):
    with pytest.raises(InstitutionError, match="the SVG refers to"):
        process_svg(template.format(path=write_logo(TEAL)))


def test_svg_with_an_external_entity_is_rejected(process_svg, tmp_path):
    (tmp_path / "text.txt").write_text("private")
    prolog = f'<!DOCTYPE svg [<!ENTITY text SYSTEM "file://{tmp_path}/text.txt">]>'

    with pytest.raises(InstitutionError, match="undefined entity"):
        process_svg('<text y="50">&text;</text>', prolog=prolog)


def test_svg_with_a_white_background_gets_no_backdrop(process_svg):
    background = '<rect width="333" height="77.7" fill="white"/>'
    ellipse = f'<ellipse cx="100" cy="40" rx="60" ry="30" fill="{TEAL}"/>'

    logo = process_svg(background + ellipse, 'viewBox="0 0 333 77.7"')

    assert get_aspect_ratio(logo) == pytest.approx(2, rel=0.02)
