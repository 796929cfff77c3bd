"""Drawing primitives in the app's own fonts, colours and instrument art."""

import json
import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from windway.music.types import Instrument

PROJECT_ROOT = Path(__file__).parents[3]
STAFF_LINE_COUNT = 5
TITLE_FONT = "Fraunces-SemiBold"
BODY_FONT = "Figtree-Regular"
LABEL_FONT = "Figtree-Bold"

_SUPERSAMPLING_FACTOR = 4
_NOTEHEAD_TILT_DEGREES = 22
_NOTEHEAD_ASPECT_RATIO = 1.4


@dataclass(frozen=True)
class Palette:
    accent: str
    accent_soft: str


@dataclass(frozen=True)
class Staff:
    """Five parallel lines along a tilted sine wave. Lengths are in pixels."""

    left_y: float
    slope: float
    amplitude: float
    wavelength: float
    phase_radians: float
    line_spacing: float

    def get_middle_line_y(self, x: float) -> float:
        angle = math.tau * x / self.wavelength + self.phase_radians
        return self.left_y + self.slope * x + self.amplitude * math.sin(angle)


@cache
def load_palette(instrument: Instrument) -> Palette:
    colors = json.loads((PROJECT_ROOT / "src/theme/instrumentColors.json").read_bytes())
    return Palette(colors[instrument]["accent"], colors[instrument]["accentSoft"])


def load_font(name: str, size_px: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(PROJECT_ROOT / f"assets/fonts/{name}.ttf", size_px)


@cache
def load_instrument_mask(instrument: Instrument, size_px: int) -> Image.Image:
    with Image.open(PROJECT_ROOT / f"assets/instruments/{instrument}.png") as art:
        alpha = art.convert("RGBA").getchannel("A")
    return alpha.resize((size_px, size_px), Image.Resampling.LANCZOS)


@cache
def create_notehead_mask(height_px: int) -> Image.Image:
    height = height_px * _SUPERSAMPLING_FACTOR
    mask = Image.new("L", (round(height * _NOTEHEAD_ASPECT_RATIO), height))
    ImageDraw.Draw(mask).ellipse((0, 0, mask.width - 1, mask.height - 1), fill=255)
    return mask.rotate(_NOTEHEAD_TILT_DEGREES, expand=True).reduce(_SUPERSAMPLING_FACTOR)


def draw_mask(
    image: Image.Image, mask: Image.Image, center: tuple[float, float], color: str, opacity: float
) -> None:
    corner = (round(center[0] - mask.width / 2), round(center[1] - mask.height / 2))
    image.paste(color, corner, mask.point(lambda alpha: round(alpha * opacity)))


def draw_staff(
    image: Image.Image, staff: Staff, color: str, opacity: float, line_width_px: float
) -> None:
    """Draw anti-aliased lines, from each pixel's vertical distance to the nearest one."""
    middle_ys = np.array([staff.get_middle_line_y(x) for x in range(image.width)], np.float32)
    offsets = np.arange(image.height, dtype=np.float32)[:, None] - middle_ys
    outer_line_index = STAFF_LINE_COUNT // 2
    line_indexes = np.round(offsets / staff.line_spacing).clip(-outer_line_index, outer_line_index)
    distances = np.abs(offsets - line_indexes * staff.line_spacing)
    coverage = ((line_width_px + 1) / 2 - distances).clip(0, 1)
    image.paste(color, (0, 0), Image.fromarray((coverage * opacity * 255).astype(np.uint8)))


def draw_paragraph(
    image: Image.Image,
    text: str,
    box: tuple[int, int, int, int],
    font_name: str,
    max_size_px: int,
    color: str,
) -> None:
    """Wrap `text` in `box` (left, top, width, height) at the largest font size that fits."""
    left, top, width, height = box
    for size_px in range(max_size_px, 8, -2):
        font = load_font(font_name, size_px)
        lines = _wrap_text(text, font, width)
        line_height = round(size_px * 1.22)
        if len(lines) * line_height <= height:
            break
    draw = ImageDraw.Draw(image)
    for index, line in enumerate(lines):
        draw.text((left, top + index * line_height), line, font=font, fill=color)


def _wrap_text(text: str, font: ImageFont.FreeTypeFont, width_px: int) -> list[str]:
    lines: list[str] = []
    for word in text.split():
        if lines and font.getlength(f"{lines[-1]} {word}") <= width_px:
            lines[-1] += f" {word}"
        else:
            lines.append(word)
    return lines
