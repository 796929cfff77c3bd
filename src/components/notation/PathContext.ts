import { RenderContext, type TextMeasure } from "vexflow/core";

import { findGlyph } from "./glyphMetrics";

type Point = [x: number, y: number];

function round(value: number): number {
  return Math.round(value * 100) / 100;
}

/**
 * A VexFlow backend that needs no DOM or font: it turns glyphs, lines and polygons into SVG path
 * data, collected by layer so that each note can have its own colour.
 */
export class PathContext extends RenderContext {
  fillStyle = "";
  strokeStyle = "";
  /** Vertical extent of everything drawn. */
  top = Infinity;
  bottom = -Infinity;

  private readonly paths = new Map<string, string>();
  private readonly layersByElementId = new Map<string, string>();
  private readonly layerStack = ["symbols"];
  private readonly lineWidthStack = [1];
  private points: Point[] = [];

  /** Sends everything that the VexFlow element draws to `layer`. */
  assignLayer(elementId: string, layer: string): void {
    this.layersByElementId.set(elementId, layer);
  }

  getPath(layer: string): string {
    return this.paths.get(layer) ?? "";
  }

  openGroup(_className?: string, elementId = ""): void {
    this.layerStack.unshift(this.layersByElementId.get(elementId) ?? this.layerStack[0]);
  }

  closeGroup(): void {
    this.layerStack.shift();
  }

  fillText(text: string, x: number, y: number): this {
    if (text === "") return this;
    const glyph = findGlyph(text);
    if (!glyph) throw new RangeError(`No outline for U+${text.charCodeAt(0).toString(16)}`);
    return this.append(
      `M${round(x)} ${round(y)}${glyph.outline}`,
      y - glyph.ascent,
      y + glyph.descent,
    );
  }

  /** Winds like the glyphs' outer contours, so an overlap within one path leaves no hole. */
  fillRect(x: number, y: number, width: number, height: number): this {
    const [left, right] = [Math.min(x, x + width), Math.max(x, x + width)];
    const [top, bottom] = [Math.min(y, y + height), Math.max(y, y + height)];
    const path = `M${round(left)} ${round(top)}V${round(bottom)}H${round(right)}V${round(top)}z`;
    return this.append(path, top, bottom);
  }

  beginPath(): this {
    this.points = [];
    return this;
  }

  moveTo(x: number, y: number): this {
    return this.lineTo(x, y);
  }

  lineTo(x: number, y: number): this {
    this.points.push([round(x), round(y)]);
    return this;
  }

  fill(): this {
    const ys = this.points.map(([, y]) => y);
    return this.append(`M${this.points.join("L")}z`, Math.min(...ys), Math.max(...ys));
  }

  /** Staff lines, ledger lines and stems are single horizontal or vertical segments. */
  stroke(): this {
    const [[x1, y1], [x2, y2]] = this.points;
    const lineWidth = this.lineWidthStack[0];
    return y1 === y2
      ? this.fillRect(x1, y1 - lineWidth / 2, x2 - x1, lineWidth)
      : this.fillRect(x1 - lineWidth / 2, y1, lineWidth, y2 - y1);
  }

  setLineWidth(width: number): this {
    this.lineWidthStack[0] = width;
    return this;
  }

  save(): this {
    this.lineWidthStack.unshift(this.lineWidthStack[0]);
    return this;
  }

  restore(): this {
    this.lineWidthStack.shift();
    return this;
  }

  measureText(text: string): TextMeasure {
    const { width = 0, ascent = 0, descent = 0 } = findGlyph(text) ?? {};
    return { x: 0, y: -ascent, width, height: ascent + descent };
  }

  getFont(): string {
    return "";
  }

  private append(path: string, top: number, bottom: number): this {
    const layer = this.layerStack[0];
    this.paths.set(layer, this.getPath(layer) + path);
    this.top = Math.min(this.top, top);
    this.bottom = Math.max(this.bottom, bottom);
    return this;
  }

  // The component applies colour and scale, and one voice has no curves, so the rest do nothing.
  private readonly ignore = (): this => this;
  add = this.ignore;
  arc = this.ignore;
  bezierCurveTo = this.ignore;
  clear = this.ignore;
  clearRect = this.ignore;
  closePath = this.ignore;
  closeRotation = this.ignore;
  openRotation = this.ignore;
  pointerRect = this.ignore;
  quadraticCurveTo = this.ignore;
  rect = this.ignore;
  resize = this.ignore;
  scale = this.ignore;
  setBackgroundFillStyle = this.ignore;
  setFillStyle = this.ignore;
  setFont = this.ignore;
  setLineCap = this.ignore;
  setLineDash = this.ignore;
  setShadowBlur = this.ignore;
  setShadowColor = this.ignore;
  setStrokeStyle = this.ignore;
}
