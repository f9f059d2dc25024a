"""Astronomical arguments and nodal corrections of the tidal constituents.

The formulas are those of P. Schureman, Manual of Harmonic Analysis and Prediction of Tides
(1958); equation numbers refer to it. Angles are radians unless a name says otherwise.
"""

import cmath
from math import acos, atan, atan2, cos, pi, radians, sin, sqrt, tan

import numpy as np
from numpy.typing import NDArray

J2000_EPOCH_HOUR = 262_980.0

# Mean lunar time and the longitudes of the moon, the sun, the lunar perigee and the solar
# perigee, then a quarter turn: their values at J2000, and their rates per hour.
_J2000_ANGLES = np.radians([62.15000, 218.31645, 280.46645, 83.35324, 282.93735, 90])
_ANGLE_RATES = np.radians([14.49205212, 0.549016519, 0.041068640, 0.004641814, 0.000001961, 0])
_J2000_NODE, _NODE_RATE = radians(125.04455), radians(-0.002206406)
_OBLIQUITY, _LUNAR_INCLINATION = radians(23.452), radians(5.145)

# The multiples of the angles above, and the nodal correction that applies.
_BASIC_CONSTITUENTS: dict[str, tuple[tuple[int, ...], str | None]] = {
    "SA": ((0, 0, 1, 0, 0, 0), None),
    "SA_KV": ((0, 0, 1, 0, -1, 0), None),
    "SSA": ((0, 0, 2, 0, 0, 0), None),
    "MM": ((0, 1, 0, -1, 0, 0), "MM"),
    "MF": ((0, 2, 0, 0, 0, 0), "MF"),
    "MTM": ((0, 3, 0, -1, 0, 0), "MF"),
    "MSQM": ((0, 4, -2, 0, 0, 0), "MF"),
    "2Q1": ((1, -3, 0, 2, 0, 1), "O1"),
    "SIGMA1": ((1, -3, 2, 0, 0, 1), "O1"),
    "Q1": ((1, -2, 0, 1, 0, 1), "O1"),
    "RHO1": ((1, -2, 2, -1, 0, 1), "O1"),
    "O1": ((1, -1, 0, 0, 0, 1), "O1"),
    "M1": ((1, 0, 0, 1, 0, -1), "M1"),
    "P1": ((1, 1, -2, 0, 0, 1), None),
    "S1": ((1, 1, -1, 0, 0, 0), None),
    "K1": ((1, 1, 0, 0, 0, -1), "K1"),
    "J1": ((1, 2, 0, -1, 0, -1), "J1"),
    "OO1": ((1, 3, 0, 0, 0, -1), "OO1"),
    "EPS2": ((2, -3, 2, 1, 0, 0), "M2"),
    "2N2": ((2, -2, 0, 2, 0, 0), "M2"),
    "MU2": ((2, -2, 2, 0, 0, 0), "M2"),
    "N2": ((2, -1, 0, 1, 0, 0), "M2"),
    "NU2": ((2, -1, 2, -1, 0, 0), "M2"),
    "ALPHA2": ((2, 0, -1, 0, 1, 2), "M2"),
    "MA2": ((2, 0, -1, 0, 0, 0), None),
    "M2": ((2, 0, 0, 0, 0, 0), "M2"),
    "MB2": ((2, 0, 1, 0, 0, 0), None),
    "M(KS)2": ((2, 0, 1, 0, -1, 0), "M2"),
    "LAMBDA2": ((2, 1, -2, 1, 0, 2), "M2"),
    "L2": ((2, 1, 0, -1, 0, 2), "L2"),
    "T2": ((2, 2, -3, 0, 1, 0), None),
    "S2": ((2, 2, -2, 0, 0, 0), None),
    "R2": ((2, 2, -1, 0, -1, 2), None),
    "K2": ((2, 2, 0, 0, 0, 0), "K2"),
    "M3": ((3, 0, 0, 0, 0, 0), "M3"),
}

# Shallow-water constituents, as sums of multiples of basic ones.
_COMPOUND_CONSTITUENTS: dict[str, dict[str, int]] = {
    "MSF": {"S2": 1, "M2": -1},
    "SO1": {"S2": 1, "O1": -1},
    "MKS2": {"M2": 1, "K2": 1, "S2": -1},
    "MSN2": {"M2": 1, "S2": 1, "N2": -1},
    "2SM2": {"S2": 2, "M2": -1},
    "2MK3": {"M2": 2, "K1": -1},
    "MO3": {"M2": 1, "O1": 1},
    "SO3": {"S2": 1, "O1": 1},
    "MK3": {"M2": 1, "K1": 1},
    "SK3": {"S2": 1, "K1": 1},
    "N4": {"N2": 2},
    "MN4": {"M2": 1, "N2": 1},
    "M4": {"M2": 2},
    "SN4": {"S2": 1, "N2": 1},
    "MS4": {"M2": 1, "S2": 1},
    "MK4": {"M2": 1, "K2": 1},
    "S4": {"S2": 2},
    "2MN6": {"M2": 2, "N2": 1},
    "M6": {"M2": 3},
    "2MS6": {"M2": 2, "S2": 1},
    "2MK6": {"M2": 2, "K2": 1},
    "2SM6": {"S2": 2, "M2": 1},
    "MSK6": {"M2": 1, "S2": 1, "K2": 1},
    "S6": {"S2": 3},
    "M8": {"M2": 4},
}

# A station's other constituents are ignored: they are tiny, or sources disagree on their phase.
CONSTITUENT_NAMES = [*_BASIC_CONSTITUENTS, *_COMPOUND_CONSTITUENTS]

# One row for each constituent, one column for each basic constituent.
_COMPOSITION = np.array(
    [
        [_COMPOUND_CONSTITUENTS.get(name, {name: 1}).get(basic, 0) for basic in _BASIC_CONSTITUENTS]
        for name in CONSTITUENT_NAMES
    ]
)
_MULTIPLES = _COMPOSITION @ np.array([multiples for multiples, _ in _BASIC_CONSTITUENTS.values()])

SPEEDS_PER_HOUR: NDArray[np.float64] = _MULTIPLES @ _ANGLE_RATES


def compute_arguments(epoch_hour: float) -> NDArray[np.float64]:
    """Return each constituent's equilibrium argument V at Greenwich."""
    return np.asarray(_MULTIPLES @ _compute_angles(epoch_hour))


def compute_nodal_corrections(epoch_hour: float) -> NDArray[np.complex128]:
    """Return f * exp(iu) for each constituent: its amplitude factor f and phase shift u."""
    corrections = _compute_basic_corrections(epoch_hour)
    basic = np.array([corrections[key] if key else 1 for _, key in _BASIC_CONSTITUENTS.values()])
    factors = np.prod(np.abs(basic) ** np.abs(_COMPOSITION), axis=1)
    return np.asarray(factors * np.exp(1j * (_COMPOSITION @ np.angle(basic))))


def _compute_angles(epoch_hour: float) -> NDArray[np.float64]:
    return _J2000_ANGLES + _ANGLE_RATES * (epoch_hour - J2000_EPOCH_HOUR)


def _compute_lunar_orbit(epoch_hour: float) -> tuple[float, float, float]:
    """Return I, nu and xi: the orbit's inclination to the equator and its intersection with it."""
    node = (_J2000_NODE + _NODE_RATE * (epoch_hour - J2000_EPOCH_HOUR) + pi) % (2 * pi) - pi
    inclination = acos(
        cos(_OBLIQUITY) * cos(_LUNAR_INCLINATION)
        - sin(_OBLIQUITY) * sin(_LUNAR_INCLINATION) * cos(node)
    )
    half_sum = (_OBLIQUITY + _LUNAR_INCLINATION) / 2
    half_difference = (_OBLIQUITY - _LUNAR_INCLINATION) / 2
    cosine_term = atan(cos(half_difference) / cos(half_sum) * tan(node / 2))
    sine_term = atan(sin(half_difference) / sin(half_sum) * tan(node / 2))
    return inclination, cosine_term - sine_term, node - cosine_term - sine_term


def _compute_basic_corrections(epoch_hour: float) -> dict[str, complex]:
    inclination, nu, xi = _compute_lunar_orbit(epoch_hour)
    perigee = _compute_angles(epoch_hour)[3] - xi
    sin_i, sin_2i = sin(inclination), sin(2 * inclination)
    cos_half_i, sin_half_i = cos(inclination / 2), sin(inclination / 2)

    o1_factor = sin_i * cos_half_i**2 / 0.3800  # 75
    m2 = cmath.rect(cos_half_i**4 / 0.9154, 2 * xi - 2 * nu)  # 78
    m1_factor = o1_factor * sqrt(2.310 + 1.435 * cos(2 * perigee))  # 197, 207
    m1_angle = atan2(0.483 * sin(perigee), cos(perigee))  # 203
    return {
        "MM": (2 / 3 - sin_i**2) / 0.5021,  # 73
        "MF": cmath.rect(sin_i**2 / 0.1578, -2 * xi),  # 74
        "O1": cmath.rect(o1_factor, 2 * xi - nu),
        "J1": cmath.rect(sin_2i / 0.7214, -nu),  # 76
        "OO1": cmath.rect(sin_i * sin_half_i**2 / 0.0164, -2 * xi - nu),  # 77
        "M1": cmath.rect(m1_factor, m1_angle - perigee - nu),
        "K1": sqrt(0.8965) * (cmath.rect(sin_2i, -nu) + 0.3347),  # 224, 227
        "M2": m2,
        "L2": m2 * (1 - cmath.rect(6 * (sin_half_i / cos_half_i) ** 2, 2 * perigee)),  # 213-215
        "K2": sqrt(19.0444) * (cmath.rect(sin_i**2, -2 * nu) + 0.0727),  # 232, 235
        "M3": cmath.rect(cos_half_i**6 / 0.8758, 3 * xi - 3 * nu),  # 149
    }
