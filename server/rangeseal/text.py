"""Text normalization for database columns."""

import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

# Removes apostrophes, and maps the letters that Unicode does not split into a letter and a mark.
_BASE_LETTERS = str.maketrans(
    {"đ": "d", "ł": "l", "ø": "o", "ı": "i", "æ": "ae"} | dict.fromkeys("'‘’ʻ", "")
)


def normalize_search_text(*parts: str) -> str:
    """Join `parts` in lowercase, without accents, apostrophes, controls or extra spaces."""
    decomposed = unicodedata.normalize("NFKD", " ".join(" ".join(parts).split()))
    letters = "".join(
        character for character in decomposed if unicodedata.category(character) not in {"Mn", "Cc"}
    )
    return letters.casefold().translate(_BASE_LETTERS)


def build_search_condition(
    search_text: SQLColumnExpression[str | None], query: str
) -> ColumnElement[bool]:
    """Match the rows whose normalized `search_text` contains every word of `query`."""
    words = normalize_search_text(query).split()
    return and_(true(), *(search_text.contains(word, autoescape=True) for word in words))


def replace_nul(text: str) -> str:
    """Make a sealed record's text storable in a text column: PostgreSQL refuses U+0000."""
    return text.replace("\0", "\ufffd")
