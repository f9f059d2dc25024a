"""Packs a grid's values into compressed square tiles, so that a lookup reads only a few."""

import zlib
from math import ceil

import numpy as np
from numpy.typing import NDArray

from glassoff.conditions.forecasts.grid import Cell, Grid

# Changing either constant invalidates the stored tiles.
TILE_SIZE = 24
MISSING = 0xFFFF


def get_tile_index(grid: Grid, cell: Cell) -> int:
    tiles_per_row = ceil(grid.column_count / TILE_SIZE)
    return cell.row // TILE_SIZE * tiles_per_row + cell.column // TILE_SIZE


def pack_tiles(values: NDArray[np.uint16]) -> dict[int, bytes]:
    """Split (component, row, column) values into tiles by index, omitting those without data."""
    component_count, row_count, column_count = values.shape
    padding = ((0, 0), (0, -row_count % TILE_SIZE), (0, -column_count % TILE_SIZE))
    tiles = (
        np.pad(values, padding, constant_values=MISSING)
        .reshape(component_count, ceil(row_count / TILE_SIZE), TILE_SIZE, -1, TILE_SIZE)
        .transpose(1, 3, 0, 2, 4)
        .reshape(-1, component_count, TILE_SIZE * TILE_SIZE)
    )
    indexes = np.flatnonzero((tiles[:, 0] != MISSING).any(axis=1))
    # Neighboring cells are similar, so their differences compress better than their values.
    differences = np.diff(tiles[indexes], prepend=np.uint16(0)).astype("<u2", copy=False)
    return {
        index: zlib.compress(tile.tobytes(), level=1)
        for index, tile in zip(indexes.tolist(), differences, strict=True)
    }


def unpack_cell(tile: bytes, cell: Cell) -> list[int | None]:
    """Return a cell's stored components, with None for a missing one."""
    differences = np.frombuffer(zlib.decompress(tile), "<u2").reshape(-1, TILE_SIZE * TILE_SIZE)
    offset = cell.row % TILE_SIZE * TILE_SIZE + cell.column % TILE_SIZE
    values = differences[:, : offset + 1].sum(axis=1, dtype=np.uint16)
    return [None if value == MISSING else value for value in values.tolist()]
