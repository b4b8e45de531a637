from collections.abc import Sequence


def join_phrases(phrases: Sequence[str]) -> str:
    """Return "a, b and c"."""
    if len(phrases) <= 1:
        return "".join(phrases)
    return f"{', '.join(phrases[:-1])} and {phrases[-1]}"


def format_count(count: int, noun: str) -> str:
    """Return "1 stop" or "1,200 stops"."""
    return f"{count:,} {noun}{'' if count == 1 else 's'}"
