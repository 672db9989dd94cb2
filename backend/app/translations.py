"""The text of the sign-in mail and the verification page."""

import json
import re
from collections.abc import Iterable
from pathlib import Path
from typing import get_args

from app.schemas.base import JsonObject
from app.schemas.records.fields import Language

DEFAULT_LANGUAGE: Language = "en"
LOCALE_DIRECTORY = Path(__file__).parent / "locales"

TRANSLATIONS: dict[str, JsonObject] = {
    language: json.loads((LOCALE_DIRECTORY / f"{language}.json").read_bytes())
    for language in get_args(Language)
}


def choose_language(language_tags: Iterable[str]) -> str:
    """Return the first supported language among tags such as `fr-CH` or `de;q=0.8`."""
    languages = (re.split("[-;]", tag)[0].strip().lower() for tag in language_tags)
    return next((language for language in languages if language in TRANSLATIONS), DEFAULT_LANGUAGE)
