import { findBandIndex, layoutBars, layoutLine, listLabelIndexes } from "../geometry";

/** The inside of a card on a 320 dp screen. */
const PLOT = { width: 248, top: 0, bottom: 100 };

test("90 bars on the narrowest screen are separate, and each is found under its centre", () => {
  const { bars } = layoutBars(Array(90).fill(20), [30], PLOT);

  bars.forEach((bar, index) => {
    expect(bar.width).toBeGreaterThan(1.5);
    expect(bar.x + bar.width).toBeLessThan(bars[index + 1]?.x ?? PLOT.width);
    expect(findBandIndex(bar.x + bar.width / 2, 90, PLOT.width)).toBe(index);
  });
});

test("a touch beyond either edge finds the nearest band", () => {
  expect([-20, 300].map((x) => findBandIndex(x, 7, PLOT.width))).toEqual([0, 6]);
});

test("the axis reaches a target that no day met", () => {
  const { bars, getY } = layoutBars([15], [30], PLOT);

  expect([getY(30), bars[0].height]).toEqual([0, 50]);
});

test("a negative value hangs below the zero line", () => {
  expect(layoutBars([-10], [-20, 20], PLOT).bars[0]).toMatchObject({ y: 50, height: 25 });
});

test("labels keep their distance and include the last band", () => {
  expect(listLabelIndexes(90, PLOT.width, 64)).toEqual([17, 41, 65, 89]);
});

test.each([[[80]], [[80, 80]], [[0, 100]]])("the line of %j stays inside the plot", (scores) => {
  for (const [, y] of layoutLine(scores, PLOT).points) {
    expect(y).toBeGreaterThanOrEqual(PLOT.top);
    expect(y).toBeLessThan(PLOT.bottom);
  }
});
