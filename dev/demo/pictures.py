"""Draws the demo journal's pictures: a breaking wave, colored by the hour."""

import io
import sys
from dataclasses import dataclass
from pathlib import Path
from random import Random

import numpy as np
from PIL import Image, ImageColor, ImageDraw

SIZE = (1080, 810)
# Pillow does not antialias shapes, so the scene is drawn larger and then reduced.
SUPERSAMPLING = 2
WIDTH, HEIGHT = (edge * SUPERSAMPLING for edge in SIZE)
FOAM = (255, 255, 255, 235)
XS = np.linspace(0, 1, 160)


@dataclass(frozen=True)
class Palette:
    sky: tuple[str, str]
    sea: tuple[str, str]
    sun: str
    land: str
    sun_elevation: float


DAWN = Palette(("#EE7C8E", "#FFCB9A"), ("#4A8CA3", "#1A2E4F"), "#FFF1C9", "#5B5668", 0.03)
MORNING = Palette(("#F7A98F", "#FFE3B0"), ("#3FA0A8", "#143F56"), "#FFF6D6", "#66777A", 0.08)
MIDDAY = Palette(("#4FAEE8", "#D6F0FB"), ("#21BDB8", "#075A85"), "#FFFFFF", "#4E8A8C", 0.2)
FOG = Palette(("#A9B7BE", "#E6EAE8"), ("#63A095", "#1C4748"), "#FAFAF5", "#7F9291", 0.13)
SUNSET = Palette(("#56306F", "#FA8C5F"), ("#6A5C9E", "#1E1B41"), "#FFDF9E", "#4F3A55", 0.05)


def choose_palette(random: Random, hour: int) -> Palette:
    if hour < 9:
        return random.choice([DAWN, MORNING, MORNING, FOG])
    return random.choice([MIDDAY, MIDDAY, FOG] if hour < 15 else [SUNSET, SUNSET, MIDDAY])


def create_gradient(colors: tuple[str, str], top: float, bottom: float) -> Image.Image:
    """`top` and `bottom` are fractions of the height, as are all coordinates here."""
    first, last = (np.array(ImageColor.getrgb(color)) for color in colors)
    weights = np.clip((np.linspace(0, 1, HEIGHT) - top) / (bottom - top), 0, 1)[:, None, None]
    column = Image.fromarray((first + (last - first) * weights).astype(np.uint8))
    return column.resize((WIDTH, HEIGHT), Image.Resampling.NEAREST)


def scale_points(points: list[tuple[float, float]]) -> list[tuple[float, float]]:
    return [(x * WIDTH, y * HEIGHT) for x, y in points]


def create_area_below(ys: np.ndarray) -> list[tuple[float, float]]:
    return scale_points([*zip(XS, ys, strict=True), (1, 1), (0, 1)])


def fill_sea(image: Image.Image, ys: np.ndarray, palette: Palette, depth: float) -> None:
    mask = Image.new("1", image.size)
    ImageDraw.Draw(mask).polygon(create_area_below(ys), fill=1)
    image.paste(create_gradient(palette.sea, ys.min(), ys.min() + depth), mask=mask)


def draw_surfer(draw: ImageDraw.ImageDraw, x: float, y: float) -> None:
    def transform_points(points: list[tuple[float, float]]) -> list[tuple[float, float]]:
        return scale_points([(x + dx / 1000, y + dy / 750) for dx, dy in points])

    draw.polygon(transform_points([(-150, -26), (-34, -6), (-30, 4), (-110, -6)]), fill=FOAM)
    draw.polygon(transform_points([(-40, -8), (5, -4), (52, 9), (8, 7), (-40, -1)]), fill="#FFD166")
    legs = [(-20, -5), (-7, -19), (-11, -35), (10, -25), (14, 0)]
    arms = [(-32, -58), (-16, -56), (1, -59), (16, -48), (32, -46)]
    for limb, width in ((legs, 17), (arms, 11), ([(-11, -33), (1, -60)], 28)):
        draw.line(transform_points(limb), fill="#14121C", width=width, joint="curve")
    draw.circle(transform_points([(6, -71)])[0], 17, fill="#14121C")


def draw_wave(image: Image.Image, random: Random, palette: Palette, base: float) -> None:
    """The wave has broken to the left of its peak, and has a clean face to the right."""
    peak_x, height = random.uniform(0.25, 0.45), random.uniform(0.11, 0.17)
    crest = base - height * np.exp(-(((XS - peak_x) / np.where(peak_x > XS, 0.6, 0.42)) ** 2))
    fill_sea(image, crest, palette, depth=0.38)
    draw = ImageDraw.Draw(image, "RGBA")
    lip = [(x, y) for x, y in zip(XS, crest, strict=True) if x < peak_x + 0.13]
    draw.line(scale_points(lip), fill=FOAM, width=9, joint="curve")
    for _ in range(520):
        x = random.uniform(-0.02, peak_x + 0.03)
        foam_depth = 0.13 * min(1, (peak_x + 0.04 - x) / 0.2)
        y = np.interp(x, XS, crest) + foam_depth * random.random()
        radius = random.uniform(6, 12 + 220 * foam_depth)
        draw.circle((x * WIDTH, y * HEIGHT), radius, fill=(255, 255, 255, random.randint(90, 220)))
    if random.random() < 0.7:
        surfer_x = peak_x + random.uniform(0.16, 0.24)
        draw_surfer(draw, surfer_x, np.interp(surfer_x, XS, crest) + 0.085)


def draw_picture(seed: str, hour: int) -> bytes:
    random = Random(seed)
    palette = choose_palette(random, hour)
    horizon = random.uniform(0.38, 0.46)
    image = create_gradient(palette.sky, 0, horizon)
    draw = ImageDraw.Draw(image, "RGBA")
    sun = scale_points([(random.uniform(0.45, 0.8), horizon - palette.sun_elevation)])[0]
    draw.circle(sun, 150, fill=palette.sun + "38")
    draw.circle(sun, 96, fill=palette.sun)
    headland = random.uniform(0.07, 0.14) * np.exp(-((XS / random.uniform(0.16, 0.3)) ** 2.6))
    draw.polygon(create_area_below(horizon - headland), fill=palette.land)
    fill_sea(image, np.full_like(XS, horizon), palette, depth=0.3)
    draw_wave(image, random, palette, base=horizon + 0.21)
    fill_sea(image, 0.85 + 0.025 * np.sin(XS * 5 + random.uniform(0, 6)), palette, depth=0.2)
    if random.random() < 0.5:
        image = image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    output = io.BytesIO()
    image.reduce(SUPERSAMPLING).save(output, "JPEG", quality=85)
    return output.getvalue()


def write_pictures(paths: list[Path]) -> None:
    """Each file's stem is the hour to draw, as in 17.jpg."""
    for path in paths:
        path.write_bytes(draw_picture(path.name, int(path.stem)))


if __name__ == "__main__":
    write_pictures([Path(argument) for argument in sys.argv[1:]])
