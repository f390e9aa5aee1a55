"""Full-text search over recipe titles, ingredients, cuisines, courses and dish types."""

from sqlalchemy import Integer, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.catalog.reference import get_reference
from innerleaf.catalog.text import split_words
from innerleaf.recipes.models import TEXT_SEARCH_CONFIGURATION, Recipe
from innerleaf.recipes.search_query import WORD_SYNONYMS, build_tsquery
from innerleaf.recipes.spelling import suggest_spellings

CUISINE = bindparam("cuisine", type_=Text)
IS_LISTED = ~Recipe.archived & (CUISINE.is_(None) | (any_(Recipe.cuisine) == CUISINE))
# As a subquery, the tsquery is parsed once and not for each row.
TSQUERY = select(func.to_tsquery(TEXT_SEARCH_CONFIGURATION, bindparam("tsquery"))).scalar_subquery()
RANK = func.ts_rank(Recipe.search_vector, TSQUERY)

SELECT_ALL_IDS = select(
    func.array_agg(aggregate_order_by(Recipe.id, Recipe.id), type_=ARRAY(Integer))
).where(IS_LISTED)
SELECT_MATCHING_IDS = select(
    func.array_agg(aggregate_order_by(Recipe.id, RANK.desc(), Recipe.id), type_=ARRAY(Integer))
).where(IS_LISTED, Recipe.search_vector.bool_op("@@")(TSQUERY))


async def search_recipe_ids(session: AsyncSession, query: str, cuisine: str | None) -> list[int]:
    if not query.strip():
        return list(await session.scalar(SELECT_ALL_IDS, {"cuisine": cuisine}) or [])
    words = split_words(query)
    if not words:
        return []

    reference = get_reference()
    unknown_words = set(words) - reference.words - WORD_SYNONYMS.keys()
    suggestions = await suggest_spellings(session, unknown_words, last_word=words[-1])
    tsquery = build_tsquery([[word, *suggestions.get(word, [])] for word in words], reference)
    parameters = {"tsquery": tsquery, "cuisine": cuisine}
    return list(await session.scalar(SELECT_MATCHING_IDS, parameters) or [])
