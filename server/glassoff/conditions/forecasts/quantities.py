"""What the store holds, and the GRIB2 parameters that it comes from."""

from enum import StrEnum
from typing import NamedTuple

from glassoff.conditions.units import FEET_PER_METER, KNOTS_PER_METER_PER_SECOND


class Quantity(StrEnum):
    WIND = "wind"
    GUST = "gust"
    SWELL = "swell"


class Scale(NamedTuple):
    """A stored integer is the GRIB2 value * unit_factor * 10 ** decimal_count."""

    unit_factor: float
    decimal_count: int
    max_grib_value: float


SPEED = Scale(KNOTS_PER_METER_PER_SECOND, decimal_count=1, max_grib_value=200)
HEIGHT = Scale(FEET_PER_METER, decimal_count=1, max_grib_value=50)
PERIOD = Scale(1, decimal_count=1, max_grib_value=100)
DIRECTION = Scale(1, decimal_count=0, max_grib_value=361)

# A cell has a value for a quantity when its first component is present.
COMPONENT_SCALES: dict[Quantity, tuple[Scale, ...]] = {
    Quantity.WIND: (SPEED, DIRECTION),
    Quantity.GUST: (SPEED,),
    Quantity.SWELL: (HEIGHT, PERIOD, DIRECTION),
}

# Each quantity's parameters, one for each component. A later set fills the cells that the
# earlier one lacks: the combined sea stands in where the model has no swell partition.
PARAMETER_SETS: dict[Quantity, list[tuple[str, ...]]] = {
    Quantity.WIND: [("ws", "wdir")],
    Quantity.GUST: [("gust",)],
    Quantity.SWELL: [("shts", "mpts", "swdir"), ("swh", "perpw", "dirpw")],
}

SURFACE_LEVEL_TYPE = 1
PARTITION_LEVEL_TYPE = 241


class ParameterCode(NamedTuple):
    discipline: int
    category: int
    number: int
    level_type: int


PARAMETER_CODES = {
    "ws": ParameterCode(0, 2, 1, SURFACE_LEVEL_TYPE),
    "wdir": ParameterCode(0, 2, 0, SURFACE_LEVEL_TYPE),
    "gust": ParameterCode(0, 2, 22, SURFACE_LEVEL_TYPE),
    "shts": ParameterCode(10, 0, 8, PARTITION_LEVEL_TYPE),
    "mpts": ParameterCode(10, 0, 9, PARTITION_LEVEL_TYPE),
    "swdir": ParameterCode(10, 0, 7, PARTITION_LEVEL_TYPE),
    "swh": ParameterCode(10, 0, 3, SURFACE_LEVEL_TYPE),
    "perpw": ParameterCode(10, 0, 11, SURFACE_LEVEL_TYPE),
    "dirpw": ParameterCode(10, 0, 10, SURFACE_LEVEL_TYPE),
}
