import pytest

from saakh.validation.upi import mask_upi_id, normalize_upi_id


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Sample.User-1@OkAxis ", "sample.user-1@okaxis"),
        ("\u202a9876543210@ybl", "9876543210@ybl"),
    ],
)
def test_upi_id_is_trimmed_and_lowercased(text, expected):
    assert normalize_upi_id(text) == expected


@pytest.mark.parametrize(
    "text", ["sample.user@gmail.com", "9876543210", "sample@oksbi@oksbi", "a" * 97 + "@ybl"]
)
def test_invalid_upi_id_is_refused_with_an_example(text):
    with pytest.raises(ValueError, match="like name@okaxis"):
        normalize_upi_id(text)


def test_mask_keeps_two_characters_and_the_handle():
    assert mask_upi_id("farhan@okbank") == "fa••••@okbank"
