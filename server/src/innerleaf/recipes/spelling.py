"""Completes and corrects search words against the catalog's vocabulary."""

from difflib import SequenceMatcher

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

MIN_CORRECTABLE_LENGTH = 4
MIN_CORRECTION_SIMILARITY = 0.75

# Every word with a given prefix sorts below that prefix followed by U+10FFFF. Trigrams miss two
# swapped letters in a short word, so edit distance adds candidates with the same first letter.
# CASE tests the lengths before the edit distance. With `:words` in a subquery, PostgreSQL reuses
# one plan instead of planning for each array.
SELECT_CANDIDATES = text("""
    SELECT typed.word,
        ARRAY(
            SELECT word FROM search_words
            WHERE word >= typed.word AND word < typed.word || chr(1114111)
            ORDER BY frequency DESC, word LIMIT 20
        ) AS completions,
        ARRAY(
            SELECT word FROM (
                SELECT word, frequency FROM search_words WHERE word % typed.word
                UNION
                SELECT word, frequency FROM search_words
                WHERE word >= left(typed.word, 1) AND word < left(typed.word, 1) || chr(1114111)
                    AND CASE WHEN length(word) = length(typed.word) AND length(word) <= 8
                        THEN levenshtein(word, typed.word) <= 2 END
            ) AS candidates
            ORDER BY frequency DESC, word LIMIT 20
        ) AS similar_words
    FROM unnest((SELECT CAST(:words AS text[]))) AS typed(word)
    WHERE NOT EXISTS (SELECT FROM search_words WHERE word = typed.word)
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
        if word == last_word and completions:
            suggestions[word] = completions
        elif correction := select_correction(word, similar_words):
            suggestions[word] = [correction]
    return suggestions


def select_correction(word: str, candidates: list[str]) -> str | None:
    """Return the most similar candidate, and the earliest of equally similar ones."""
    if len(word) < MIN_CORRECTABLE_LENGTH:
        return None
    correction, highest_similarity = None, 0.0
    matcher = SequenceMatcher(b=word)
    for candidate in candidates:
        matcher.set_seq1(candidate)
        # quick_ratio is an upper bound of ratio, at a fraction of its cost.
        if matcher.quick_ratio() > highest_similarity and matcher.ratio() > highest_similarity:
            correction, highest_similarity = candidate, matcher.ratio()
    return correction if highest_similarity >= MIN_CORRECTION_SIMILARITY else None
