"""Text normalization for database columns."""

import unicodedata


def normalize_search_text(*parts: str) -> str:
    """Join `parts` in lowercase, without accents, control characters or repeated whitespace."""
    decomposed = unicodedata.normalize("NFKD", " ".join(" ".join(parts).split()))
    letters = "".join(
        character for character in decomposed if unicodedata.category(character) not in {"Mn", "Cc"}
    )
    return letters.casefold().replace("’", "'")


def replace_nul(text: str) -> str:
    """Make a sealed record's text storable in a text column: PostgreSQL refuses U+0000."""
    return text.replace("\0", "\ufffd")
