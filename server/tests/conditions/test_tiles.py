import numpy as np
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from glassoff.conditions.forecasts.grid import Cell, Grid
from glassoff.conditions.forecasts.tiles import MISSING, get_tile_index, pack_tiles, unpack_cell


@seed(1)
@settings(deadline=None)
@given(st.integers(1, 80), st.integers(1, 80), st.data())
def test_a_packed_cell_reads_back(row_count: int, column_count: int, data: st.DataObject) -> None:
    grid = Grid(0, 0, -0.25, 0.25, row_count, column_count)
    values = np.random.default_rng(1).integers(0, MISSING, (3, row_count, column_count), np.uint16)
    row = data.draw(st.integers(0, row_count - 1))
    column = data.draw(st.integers(0, column_count - 1))
    cell = Cell(distance_km=0, row=row, column=column, lat=0, lon=0)

    tile = pack_tiles(values)[get_tile_index(grid, cell)]

    assert unpack_cell(tile, cell) == values[:, row, column].tolist()


def test_omits_tiles_without_data() -> None:
    values = np.full((1, 48, 48), MISSING, np.uint16)
    values[0, 30, 2] = 0
    assert list(pack_tiles(values)) == [2]
