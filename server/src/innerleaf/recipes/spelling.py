"""Completes and corrects search words against the catalog's vocabulary."""

from difflib import get_close_matches

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

MIN_CORRECTABLE_LENGTH = 4
MIN_CORRECTION_SIMILARITY = 0.75

# `completions` starts with the word itself if the vocabulary has it. Words hold only letters and
# digits, so every word with a given prefix sorts below that prefix followed by U+10FFFF.
SELECT_CANDIDATES = text("""
    SELECT typed.word,
        ARRAY(
            SELECT word FROM search_words
            WHERE word >= typed.word AND word < typed.word || chr(1114111)
            ORDER BY word = typed.word DESC, frequency DESC, word LIMIT 20
        ) AS completions,
        ARRAY(
            SELECT word FROM search_words ORDER BY word <-> typed.word LIMIT 20
        ) AS similar_words
    FROM unnest(CAST(:words AS text[])) AS typed(word)
""")


async def suggest_spellings(
    session: AsyncSession, words: set[str], last_word: str
) -> dict[str, list[str]]:
    """Map each of `words` that the vocabulary lacks to the words that it may stand for.

    Only `last_word` is completed, because the user may still be typing it.
    """
    if not words:
        return {}
    suggestions = {}
    rows = await session.execute(SELECT_CANDIDATES, {"words": list(words)})
    for word, completions, similar_words in rows:
        if word in completions:
            continue
        if word == last_word and completions:
            suggestions[word] = completions
        elif len(word) >= MIN_CORRECTABLE_LENGTH:
            suggestions[word] = get_close_matches(word, similar_words, 1, MIN_CORRECTION_SIMILARITY)
    return suggestions
