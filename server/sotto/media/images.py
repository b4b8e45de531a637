"""Decoding and encoding of still images."""

from io import BytesIO
from pathlib import Path

from PIL import Image, ImageChops, ImageCms, ImageFilter, ImageOps, ImageStat

from sotto.media.errors import InvalidMediaError

ACCEPTED_FORMATS = ["JPEG", "PNG", "TIFF", "WEBP"]
MAX_SOURCE_MEGAPIXELS = 170
MAX_IMAGE_SIDE = 2048
MAX_THUMBNAIL_SIDE = 480
# Larger textures render black on some phones.
MAX_FLOOR_SIDE = 4096
WEBP_QUALITY = 82


def decode_image(source_path: Path) -> Image.Image:
    """Return the image upright, as 8-bit sRGB, with alpha only if the source has it."""
    too_large_error = InvalidMediaError(
        f"This image is too large. Use one of at most {MAX_SOURCE_MEGAPIXELS} megapixels."
    )
    try:
        with Image.open(source_path, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_SOURCE_MEGAPIXELS * 1_000_000:
                raise too_large_error
            return _convert_to_srgb(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError, ImageCms.PyCMSError) as error:
        raise InvalidMediaError(
            "This file is damaged or is not an image. Use a JPEG, PNG, TIFF or WebP file."
        ) from error


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # Pillow clips 16-bit samples at 255 instead of scaling them.
        image = image.convert("I").point(lambda sample: sample / 256).convert("L")
    output_mode = "RGBA" if image.has_transparency_data else "RGB"
    icc_profile = image.info.get("icc_profile")
    if icc_profile and image.mode in ("RGB", "RGBA", "CMYK"):
        transform = ImageCms.buildTransform(
            ImageCms.ImageCmsProfile(BytesIO(icc_profile)),
            ImageCms.createProfile("sRGB"),
            image.mode,
            output_mode,
        )
        return transform.apply(image)
    return image.convert(output_mode)


def shrink_image(image: Image.Image, max_side: int) -> Image.Image:
    shrunk_image = image.copy()
    shrunk_image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    return shrunk_image


def encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def draw_silhouette(image: Image.Image) -> Image.Image:
    """Return a black shape on transparency, wherever `image` differs from its border colour."""
    picture = shrink_image(image, MAX_THUMBNAIL_SIDE).convert("RGB")
    border_mask = Image.new("L", picture.size, 255)
    border_mask.paste(0, (8, 8, picture.width - 8, picture.height - 8))
    border_color = tuple(ImageStat.Stat(picture, border_mask).median)
    distance = ImageChops.difference(picture, Image.new("RGB", picture.size, border_color))
    smoothed_distance = distance.convert("L").filter(ImageFilter.GaussianBlur(3))
    threshold = ImageStat.Stat(smoothed_distance).mean[0]
    shape_mask = smoothed_distance.point(lambda value: 255 if value > threshold else 0)
    silhouette = Image.new("RGBA", picture.size, "black")
    silhouette.putalpha(shape_mask.filter(ImageFilter.GaussianBlur(1)))
    return silhouette
