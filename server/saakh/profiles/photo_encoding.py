"""Turns an uploaded image into the JPEG that is published."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from saakh.errors import InvalidInputError

INPUT_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_INPUT_PIXELS = 50_000_000
OUTPUT_SIZE = (512, 512)
JPEG_QUALITY = 82


class UnreadablePhotoError(InvalidInputError):
    code = "unreadable_photo"
    message = "We couldn't read that photo. Choose a JPEG, PNG or WebP picture."
    field = "photo"


class PhotoResolutionError(InvalidInputError):
    code = "photo_resolution"
    message = "That photo is too large. The limit is 50 megapixels."
    field = "photo"


def encode_photo(file: BinaryIO) -> bytes:
    """Return the image in `file` as an upright, square JPEG with no metadata."""
    try:
        square = decode_square(file)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    # Pillow reports a corrupt PNG chunk or EXIF block as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadablePhotoError from error

    # A new image inherits no metadata, and gives transparent pixels a background.
    photo = Image.new("RGB", OUTPUT_SIZE, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True, progressive=True)
    return output.getvalue()


def decode_square(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=INPUT_FORMATS) as image:
        # open() reads only the header, so this refusal allocates no pixels.
        if image.width * image.height > MAX_INPUT_PIXELS:
            raise PhotoResolutionError
        # draft() makes a large JPEG decode at a fraction of its size.
        image.draft(None, OUTPUT_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        return ImageOps.fit(image.convert("RGBA"), OUTPUT_SIZE, Image.Resampling.LANCZOS)
