"""The pictures of a sample video: a title, then each practice step, over the exercise's notes."""

from collections.abc import Iterator
from functools import lru_cache

from PIL import Image, ImageDraw

from dev.sample_media.artwork import (
    BODY_FONT,
    LABEL_FONT,
    TITLE_FONT,
    Staff,
    create_notehead_mask,
    draw_mask,
    draw_paragraph,
    draw_staff,
    load_font,
    load_instrument_mask,
    load_palette,
)
from dev.sample_media.script import TITLE_DURATION_SEC, Script
from windway.catalogue.lessons import AuthoredLesson

WIDTH_PX, HEIGHT_PX = 960, 540
FRAME_RATE = 15
CROSSFADE_SEC = 0.35
MARGIN_PX = 56
TEXT_COLOR = "#FFFFFF"
TEXT_BOX_PX = (MARGIN_PX, 108, 610, 224)
ART_CENTER_PX = (800, 226)
ART_SIZE_PX = 224
NOTE_AREA_WIDTH_PX = WIDTH_PX - 2 * MARGIN_PX
MAX_NOTE_SPACING_PX = 100
STAFF = Staff(
    left_y=412, slope=0.035, amplitude=17, wavelength=820, phase_radians=3.3, line_spacing=17
)


def render_frames(lesson: AuthoredLesson, script: Script) -> Iterator[Image.Image]:
    """Yield every frame. Consecutive identical frames are the same object."""
    slides = _render_slides(lesson, script)
    note_centers = _get_note_centers(script)

    @lru_cache(maxsize=1)
    def compose_frame(slide_index: int, opacity: float, note_index: int | None) -> Image.Image:
        frame = Image.blend(slides[max(slide_index - 1, 0)], slides[slide_index], opacity)
        if note_index is not None:
            center = note_centers[note_index]
            draw_mask(frame, create_notehead_mask(40), center, TEXT_COLOR, opacity=0.2)
            draw_mask(frame, create_notehead_mask(22), center, TEXT_COLOR, opacity=1)
        return frame

    step_duration_sec = (script.duration_sec - TITLE_DURATION_SEC) / len(lesson.practice_steps)
    for frame_index in range(script.duration_sec * FRAME_RATE):
        time_sec = frame_index / FRAME_RATE
        slide_index, opacity = 0, 1.0
        if time_sec >= TITLE_DURATION_SEC:
            step_index, elapsed_sec = divmod(time_sec - TITLE_DURATION_SEC, step_duration_sec)
            slide_index, opacity = int(step_index) + 1, min(elapsed_sec / CROSSFADE_SEC, 1)
        yield compose_frame(slide_index, opacity, _find_note_index(script, time_sec))


def _find_note_index(script: Script, time_sec: float) -> int | None:
    for tone in script.tones:
        if 0 <= time_sec - tone.start_sec < tone.duration_sec:
            return tone.note_index
    return None


def _render_slides(lesson: AuthoredLesson, script: Script) -> list[Image.Image]:
    background = _render_background(lesson, script)
    label_color = load_palette(lesson.instrument).accent_soft

    def render_slide(label: str, text: str, font_name: str, max_size_px: int) -> Image.Image:
        slide = background.copy()
        ImageDraw.Draw(slide).text(
            (MARGIN_PX, 66), label.upper(), label_color, load_font(LABEL_FONT, 24), anchor="lm"
        )
        draw_paragraph(slide, text, TEXT_BOX_PX, font_name, max_size_px, TEXT_COLOR)
        return slide

    title_label = f"{lesson.instrument} · {lesson.level} · {lesson.category}"
    return [
        render_slide(title_label, lesson.title, TITLE_FONT, 68),
        *(
            render_slide(f"Step {number} of {len(lesson.practice_steps)}", step, BODY_FONT, 44)
            for number, step in enumerate(lesson.practice_steps, start=1)
        ),
    ]


def _render_background(lesson: AuthoredLesson, script: Script) -> Image.Image:
    palette = load_palette(lesson.instrument)
    image = Image.new("RGB", (WIDTH_PX, HEIGHT_PX), palette.accent)
    draw_staff(image, STAFF, TEXT_COLOR, opacity=0.25, line_width_px=2)
    art = load_instrument_mask(lesson.instrument, ART_SIZE_PX)
    draw_mask(image, art, ART_CENTER_PX, palette.accent_soft, opacity=0.95)
    for center in _get_note_centers(script):
        draw_mask(image, create_notehead_mask(13), center, palette.accent_soft, opacity=0.65)

    draw = ImageDraw.Draw(image)
    label_font = load_font(LABEL_FONT, 24)
    draw.text((MARGIN_PX, 496), script.caption, palette.accent_soft, label_font, anchor="lm")
    right = WIDTH_PX - MARGIN_PX
    draw.rounded_rectangle((right - 124, 44, right, 88), radius=22, fill=palette.accent_soft)
    draw.text((right - 62, 66), "Sample", palette.accent, label_font, anchor="mm")
    return image


def _get_note_centers(script: Script) -> list[tuple[float, float]]:
    """Spread the notes along the staff. Heights show the melody's contour, not its notation."""
    pitches = script.written_notes
    middle_pitch = (max(pitches) + min(pitches)) / 2
    pixels_per_semitone = 4 * STAFF.line_spacing / max(max(pitches) - min(pitches), 1)
    spacing_px = min(NOTE_AREA_WIDTH_PX / len(pitches), MAX_NOTE_SPACING_PX)
    centers = []
    for index, pitch in enumerate(pitches):
        x = WIDTH_PX / 2 + (index - (len(pitches) - 1) / 2) * spacing_px
        y = STAFF.get_middle_line_y(x) - (pitch - middle_pitch) * pixels_per_semitone
        centers.append((x, y))
    return centers
