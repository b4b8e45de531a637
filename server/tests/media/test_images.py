import pytest
from PIL import ExifTags, Image

from sotto.media import images
from sotto.media.errors import InvalidMediaError
from sotto.media.service import create_silhouette, import_floor_image, import_image
from tests.media.source_files import write_image


def read_pixel(path, position=(5, 5)):
    return Image.open(path).convert("RGBA").getpixel(position)


def test_large_image_becomes_a_bounded_webp(tmp_path):
    asset = import_image(write_image(tmp_path / "a.tiff", size=(4096, 1024)), tmp_path)

    stored_image = Image.open(tmp_path / asset.id)
    assert (stored_image.format, stored_image.size) == ("WEBP", (2048, 512))


def test_image_has_a_thumbnail(tmp_path):
    asset = import_image(write_image(tmp_path / "a.png", size=(960, 480)), tmp_path)

    assert Image.open(tmp_path / asset.thumbnail_file_name).size == (480, 240)


def test_exif_rotation_is_applied(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    asset = import_image(write_image(tmp_path / "a.jpg", size=(64, 48), exif=exif), tmp_path)

    assert (asset.width, asset.height) == (48, 64)


def test_cmyk_jpeg_keeps_its_color(tmp_path):
    source_path = write_image(tmp_path / "a.jpg", mode="CMYK", color=(0, 255, 255, 0))

    asset = import_image(source_path, tmp_path)

    assert read_pixel(tmp_path / asset.id) == pytest.approx((255, 0, 0, 255), abs=4)


def test_16_bit_scan_keeps_its_tone(tmp_path):
    asset = import_image(write_image(tmp_path / "a.tiff", mode="I;16", color=32768), tmp_path)

    assert read_pixel(tmp_path / asset.id) == pytest.approx((128, 128, 128, 255), abs=2)


def test_floor_stays_a_transparent_png(tmp_path):
    source_path = write_image(tmp_path / "a.png", mode="RGBA", color=(0, 0, 0, 0))

    asset = import_floor_image(source_path, tmp_path)

    assert asset.id.endswith(".png")
    assert read_pixel(tmp_path / asset.id)[3] == 0


def test_silhouette_is_opaque_only_on_the_subject(tmp_path):
    picture = Image.new("RGB", (100, 100), "white")
    picture.paste("navy", (30, 30, 70, 70))
    picture.save(tmp_path / "a.png")

    silhouette = create_silhouette(import_image(tmp_path / "a.png", tmp_path), tmp_path)

    alphas = [read_pixel(tmp_path / silhouette.id, point)[3] for point in [(5, 5), (50, 50)]]
    assert alphas == [0, 255]


def test_truncated_image_is_refused(tmp_path):
    source_path = write_image(tmp_path / "a.png", size=(500, 500))
    source_path.write_bytes(source_path.read_bytes()[:200])

    with pytest.raises(InvalidMediaError, match="damaged"):
        import_image(source_path, tmp_path)


def test_image_over_the_pixel_limit_is_refused(tmp_path, monkeypatch):
    monkeypatch.setattr(images, "MAX_SOURCE_MEGAPIXELS", 1)

    with pytest.raises(InvalidMediaError, match="too large"):
        import_image(write_image(tmp_path / "a.png", size=(1001, 1000)), tmp_path)
