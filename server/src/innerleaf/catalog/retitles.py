"""Recognises a retitled starter recipe by its content, so that it keeps its id."""

from collections import Counter, defaultdict

# The share of all their ingredient names and steps that two versions must have in common.
MIN_SIMILARITY = 0.6


def match_retitled_keys(
    removed_contents: dict[str, set[str]], added_contents: dict[str, set[str]]
) -> dict[str, str]:
    """Map removed keys to added keys, one to one and the most similar pairs first.

    Each argument maps a recipe's source key to its ingredient names and steps.
    """
    removed_keys_by_text = defaultdict(list)
    for removed_key, content in removed_contents.items():
        for text in content:
            removed_keys_by_text[text].append(removed_key)

    candidates = []
    for added_key, content in added_contents.items():
        shared_counts = Counter(key for text in content for key in removed_keys_by_text[text])
        for removed_key, shared_count in shared_counts.most_common(5):
            similarity = shared_count / len(content | removed_contents[removed_key])
            if similarity >= MIN_SIMILARITY:
                candidates.append((similarity, removed_key, added_key))

    added_keys_by_removed_key: dict[str, str] = {}
    for _, removed_key, added_key in sorted(candidates, reverse=True):
        if added_key not in added_keys_by_removed_key.values():
            added_keys_by_removed_key.setdefault(removed_key, added_key)
    return added_keys_by_removed_key
