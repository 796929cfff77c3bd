"""A lesson's thumbnail. It is shown at about 84 by 54 dp, so it carries no text."""

import math
from pathlib import Path
from random import Random

from PIL import Image

from dev.sample_media.artwork import (
    Staff,
    create_notehead_mask,
    draw_mask,
    draw_staff,
    load_instrument_mask,
    load_palette,
)
from windway.catalogue.lessons import AuthoredLesson, Category

WIDTH_PX, HEIGHT_PX = 640, 360
ART_SIZE_PX = 270
LINE_SPACING_PX = 30
NOTE_SPACING_PX = 56
# Horizontal centres of the instrument and of the notes. Lessons alternate between the layouts.
LAYOUTS_PX = ((210, 475), (430, 165))


def render_thumbnail(lesson: AuthoredLesson, output_path: Path) -> None:
    random = Random(lesson.id)
    palette = load_palette(lesson.instrument)
    image = Image.new("RGB", (WIDTH_PX, HEIGHT_PX), palette.accent_soft)
    slope = random.uniform(-0.2, 0.12)
    staff = Staff(
        left_y=random.uniform(0.52, 0.62) * HEIGHT_PX - slope * WIDTH_PX / 2,
        slope=slope,
        amplitude=random.uniform(18, 36),
        wavelength=random.uniform(0.9, 1.3) * WIDTH_PX,
        phase_radians=random.uniform(0, math.tau),
        line_spacing=LINE_SPACING_PX,
    )
    draw_staff(image, staff, palette.accent, opacity=0.2, line_width_px=4)

    art_x, notes_x = LAYOUTS_PX[lesson.order % len(LAYOUTS_PX)]
    positions = _choose_note_positions(lesson.category, random)
    for index, position in enumerate(positions):
        x = notes_x + (index - (len(positions) - 1) / 2) * NOTE_SPACING_PX
        y = staff.get_middle_line_y(x) - position * LINE_SPACING_PX / 2
        draw_mask(image, create_notehead_mask(LINE_SPACING_PX), (x, y), palette.accent, 0.6)
    art = load_instrument_mask(lesson.instrument, ART_SIZE_PX)
    draw_mask(image, art, (art_x, HEIGHT_PX / 2), palette.accent, opacity=1)
    image.save(output_path, "JPEG", quality=88, subsampling=0)


def _choose_note_positions(category: Category, random: Random) -> list[int]:
    """Return staff steps above the middle line: an interval, a run or a melody."""
    match category:
        case "fundamentals":
            return random.sample(range(-3, 4), 2)
        case "technique":
            step = random.choice((-2, -1, 1, 2))
            return [step * index for index in range(-2, 2)]
        case "repertoire":
            return random.sample(range(-3, 5), 4)
