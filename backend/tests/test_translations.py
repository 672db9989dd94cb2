import pytest

from app.translations import TRANSLATIONS


def extract_keys(translation):
    if isinstance(translation, str):
        return None
    return {key: extract_keys(value) for key, value in translation.items()}


@pytest.mark.parametrize("language", ["fr", "de"])
def test_language_has_the_same_keys_as_english(language):
    assert extract_keys(TRANSLATIONS[language]) == extract_keys(TRANSLATIONS["en"])
