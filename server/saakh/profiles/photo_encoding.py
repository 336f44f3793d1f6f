"""Turns an uploaded image into the JPEG that is published."""

from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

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
        photo = decode_photo(file)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    # Pillow reports a corrupt PNG chunk or EXIF block as SyntaxError or IndexError.
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise UnreadablePhotoError from error
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True, progressive=True)
    return output.getvalue()


def decode_photo(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=INPUT_FORMATS) as image:
        # open() reads only the header, so this refusal allocates no pixels.
        if image.width * image.height > MAX_INPUT_PIXELS:
            raise PhotoResolutionError
        # draft() makes a large JPEG decode at a fraction of its size.
        image.draft(None, OUTPUT_SIZE)
        orientation = image.getexif().get(ExifTags.Base.Orientation)
        # convert() would clip 16-bit gray to white instead of scaling it.
        pixels = image.point(lambda value: value / 256) if image.mode == "I;16" else image
        square = ImageOps.fit(pixels.convert("RGBA"), OUTPUT_SIZE, Image.Resampling.LANCZOS)

    # A new image inherits no metadata, and gives transparent pixels a background.
    photo = Image.new("RGB", OUTPUT_SIZE, "white")
    photo.paste(square, mask=square)
    # On the original, exif_transpose would rewrite every EXIF tag and fail on a malformed one.
    photo.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(photo)
