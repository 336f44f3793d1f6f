from io import BytesIO

import pytest
from PIL import ExifTags, Image

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)
ROTATE_90_CLOCKWISE = 6
# An EXIF entry starts with its tag, its type and its value count.
RATIONAL_LATITUDE_TAG = bytes.fromhex("0002 0005 00000003")
TEXT_LATITUDE_TAG = bytes.fromhex("0002 0002 00000003")
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_camera_jpeg():
    """Return a JPEG stored sideways: red is its left half, and its top half when upright."""
    image = Image.new("RGB", (800, 600), BLUE)
    image.paste(RED, (0, 0, 400, 600))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (18.0, 31.0, 0.0)}
    return encode_image(image, exif=exif, comment="At home")


async def upload_photo(client, content):
    return await client.put("/profile/photo", files={"photo": ("photo.jpg", content, "image/jpeg")})


async def upload_and_download(client, content):
    photo_url = (await upload_photo(client, content)).json()["photoUrl"]
    return Image.open(BytesIO((await client.get(photo_url)).content))


@pytest.fixture
async def photo_url(client):
    return (await upload_photo(client, build_camera_jpeg())).json()["photoUrl"]


async def test_photo_is_served_without_a_session(anonymous_client, photo_url):
    response = await anonymous_client.get(photo_url)

    assert response.headers["content-type"] == "image/jpeg"


async def test_sideways_photo_is_turned_upright(client):
    photo = await upload_and_download(client, build_camera_jpeg())

    assert photo.getpixel((photo.width - 1, 0)) == pytest.approx(RED, abs=5)


async def test_photo_with_a_malformed_exif_tag_is_still_turned_upright(client):
    content = build_camera_jpeg().replace(RATIONAL_LATITUDE_TAG, TEXT_LATITUDE_TAG)
    assert TEXT_LATITUDE_TAG in content

    photo = await upload_and_download(client, content)

    assert photo.getpixel((photo.width - 1, 0)) == pytest.approx(RED, abs=5)


async def test_photo_keeps_no_metadata(client):
    photo = await upload_and_download(client, build_camera_jpeg())

    assert [marker for marker, _ in photo.applist] == ["APP0"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_becomes_a_square_jpeg(client, image_format):
    content = encode_image(Image.new("RGB", (1600, 900), RED), image_format)

    photo = await upload_and_download(client, content)

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


async def test_transparent_pixels_become_white(client):
    photo = await upload_and_download(client, encode_image(Image.new("RGBA", (64, 64)), "PNG"))

    assert photo.getpixel((0, 0)) == WHITE


async def test_16_bit_gray_keeps_its_brightness(client):
    content = encode_image(Image.new("I;16", (64, 64), 0x8000), "PNG")

    photo = await upload_and_download(client, content)

    assert photo.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "content",
    [HEIC_HEADER, b"", b"<svg/>", build_camera_jpeg()[:2000]],
    ids=["heic", "empty", "svg", "truncated"],
)
async def test_undecodable_bytes_are_refused(client, content):
    response = await upload_photo(client, content)

    assert response.json()["code"] == "unreadable_photo"


async def test_refused_upload_keeps_the_previous_photo(client, photo_url):
    await upload_photo(client, HEIC_HEADER)

    assert (await client.get("/profile")).json()["photoUrl"] == photo_url


async def test_file_over_5_mb_is_refused_with_the_limit(client):
    response = await upload_photo(client, bytes(5 * 1024 * 1024 + 1))

    assert response.json()["message"] == "That photo is too large. The limit is 5 MB."


@pytest.mark.parametrize("side_pixels", [7_100, 14_000])
async def test_image_over_50_megapixels_is_refused_with_the_limit(client, side_pixels):
    content = encode_image(Image.new("1", (side_pixels, side_pixels)), "PNG")

    response = await upload_photo(client, content)

    assert response.json()["message"] == "That photo is too large. The limit is 50 megapixels."


async def test_replaced_photo_is_no_longer_served(client, photo_url):
    await upload_photo(client, build_camera_jpeg())

    assert (await client.get(photo_url)).status_code == 404


async def test_removed_photo_is_no_longer_served(client, photo_url):
    await client.delete("/profile/photo")

    assert (await client.get(photo_url)).status_code == 404


async def test_removal_leaves_the_photos_of_other_reps(create_client, other_rep, photo_url):
    other_client = await create_client(other_rep)

    await other_client.delete("/profile/photo")

    assert (await other_client.get(photo_url)).status_code == 200
