import math
from dataclasses import dataclass


@dataclass(frozen=True)
class Pagination:
    """A position in a paged list. A `requested_number` out of range gives the nearest page."""

    item_count: int
    page_size: int
    requested_number: int

    @property
    def page_count(self) -> int:
        return max(1, math.ceil(self.item_count / self.page_size))

    @property
    def number(self) -> int:
        return max(1, min(self.requested_number, self.page_count))

    @property
    def offset(self) -> int:
        return (self.number - 1) * self.page_size
