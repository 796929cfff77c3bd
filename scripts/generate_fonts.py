# /// script
# requires-python = ">=3.11"
# dependencies = ["fonttools"]
# ///
"""Writes assets/fonts: Figtree and Fraunces, with accidentals from Bravura added to each.

Neither typeface has accidentals, and the system fallbacks differ between phones.
Run from the project root, after `npm ci`: pipx run scripts/generate_fonts.py
"""

from pathlib import Path

from fontTools.pens.boundsPen import BoundsPen
from fontTools.pens.cu2quPen import Cu2QuPen
from fontTools.pens.transformPen import TransformPen
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont
from fontTools.ttLib.tables._c_m_a_p import CmapSubtable

TEXT_FONT_DIRECTORY = Path("node_modules/@expo-google-fonts")
MUSIC_FONT_PATH = Path("node_modules/@vexflow-fonts/bravura/bravura.otf")
OUTPUT_DIRECTORY = Path("assets/fonts")
SOURCE_PATHS = {
    "Figtree-Regular.ttf": "figtree/400Regular/Figtree_400Regular.ttf",
    "Figtree-Bold.ttf": "figtree/700Bold/Figtree_700Bold.ttf",
    "Fraunces-SemiBold.ttf": "fraunces/600SemiBold/Fraunces_600SemiBold.ttf",
}
# Character: SMuFL code point, then bottom and top as fractions of the cap height.
ACCIDENTALS = {
    "♭": (0xE260, 0.0, 1.12),
    "♮": (0xE261, -0.06, 1.12),
    "♯": (0xE262, -0.06, 1.12),
    "𝄪": (0xE263, 0.25, 0.8),
    "𝄫": (0xE264, 0.0, 1.12),
}
SIDE_BEARING_EM = 0.04
# Staff accidentals are too narrow to read at text sizes.
WIDTH_FACTOR = 1.35


def add_accidental(font: TTFont, music_font: TTFont, character: str) -> None:
    code_point, bottom, top = ACCIDENTALS[character]
    source = music_font.getGlyphSet()[music_font.getBestCmap()[code_point]]
    bounds_pen = BoundsPen(None)
    source.draw(bounds_pen)
    min_x, min_y, max_x, max_y = bounds_pen.bounds
    cap_height = font["OS/2"].sCapHeight
    y_scale = (top - bottom) * cap_height / (max_y - min_y)
    x_scale = y_scale * WIDTH_FACTOR
    bearing = round(SIDE_BEARING_EM * font["head"].unitsPerEm)

    glyph_pen = TTGlyphPen(None)
    offset = (bearing - min_x * x_scale, bottom * cap_height - min_y * y_scale)
    transform = (x_scale, 0, 0, y_scale, *offset)
    source.draw(TransformPen(Cu2QuPen(glyph_pen, 1, reverse_direction=True), transform))
    glyph_name = f"u{ord(character):05X}"
    font["glyf"][glyph_name] = glyph_pen.glyph()
    font["hmtx"][glyph_name] = (round((max_x - min_x) * x_scale) + 2 * bearing, bearing)

    # Format 12 is the cmap subtable that holds code points above U+FFFF.
    subtable = CmapSubtable.newSubtable(12)
    subtable.platformID, subtable.platEncID, subtable.language = 3, 10, 0
    subtable.cmap = {**font.getBestCmap(), ord(character): glyph_name}
    other_subtables = [table for table in font["cmap"].tables if table.format != 12]
    font["cmap"].tables = [*other_subtables, subtable]


def write_fonts() -> None:
    music_font = TTFont(MUSIC_FONT_PATH)
    for output_name, source_path in SOURCE_PATHS.items():
        font = TTFont(TEXT_FONT_DIRECTORY / source_path, recalcTimestamp=False)
        for character in ACCIDENTALS:
            add_accidental(font, music_font, character)
        font.save(OUTPUT_DIRECTORY / output_name)


if __name__ == "__main__":
    write_fonts()
