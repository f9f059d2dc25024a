"""Great-circle distances on a spherical Earth."""

import numpy as np
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_KM = 6371.0


def compute_distances_km(
    lat: float, lon: float, other_lats: ArrayLike, other_lons: ArrayLike
) -> NDArray[np.float64]:
    """Return the haversine distance from one point to each of the others."""
    lat_rad, other_lats_rad = np.radians(lat), np.radians(other_lats)
    lon_differences_rad = np.radians(other_lons) - np.radians(lon)
    haversines = (
        np.sin((other_lats_rad - lat_rad) / 2) ** 2
        + np.cos(lat_rad) * np.cos(other_lats_rad) * np.sin(lon_differences_rad / 2) ** 2
    )
    return np.asarray(2 * EARTH_RADIUS_KM * np.arcsin(np.sqrt(np.minimum(haversines, 1))))
