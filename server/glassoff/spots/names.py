from collections.abc import Iterable
from itertools import count

from glassoff.spots.schemas import MAX_SPOT_NAME_LENGTH


def make_name_unique(name: str, other_names: Iterable[str]) -> str:
    """Return `name`, or "name 2", "name 3" and so on if it is taken, ignoring case."""
    taken_names = {other_name.lower() for other_name in other_names}
    numbers = count(2)
    candidate = name
    while candidate.lower() in taken_names:
        suffix = f" {next(numbers)}"
        candidate = name[: MAX_SPOT_NAME_LENGTH - len(suffix)].rstrip() + suffix
    return candidate
