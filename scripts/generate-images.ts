// Renders the instrument art, the app icons and the splash image into assets/.
import { icons } from "@iconify-json/game-icons";
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { brandColors } from "@/src/theme/palette";

import { getChromiumOptions } from "./chromium";

type ImageSource = { path: string; size: number; svg: string };

const ART_SIZE = 512;
const ICON_SIZE = 1024;
const GAME_ICON_NAMES = {
  bassoon: "bassoon",
  clarinet: "clarinet",
  horn: "french-horn",
  saxophone: "saxophone",
  trombone: "trombone",
  trumpet: "trumpet",
  tuba: "tuba",
};
const DRAWN_INSTRUMENTS = ["flute", "oboe", "euphonium"];

const wrapSvg = (body: string): string => `<svg viewBox="0 0 512 512">${body}</svg>`;

/** Returns five staff lines that flow in a W, with one note head, scaled about the centre. */
function drawLogo(scale: number, noteColor: string): string {
  const lines = [0, 1, 2, 3, 4].map(
    (index) =>
      `<path transform="translate(0 ${index * 38})" d="M72 160c44 0 52 62 96 62s48-48 88-48 44 48 88 48 52-88 96-88"/>`,
  );
  return `<g transform="translate(256 256) scale(${scale}) translate(-256 -256)">
    <g fill="none" stroke="#fff" stroke-width="13" stroke-linecap="round">${lines.join("")}</g>
    <ellipse cx="256" cy="254" rx="50" ry="37" transform="rotate(-22 256 254)" fill="${noteColor}"/>
    <rect x="289" y="92" width="15" height="156" rx="7.5" fill="${noteColor}"/>
  </g>`;
}

function listImages(): ImageSource[] {
  const background = `<rect width="512" height="512" fill="${brandColors.background}"/>`;
  const createArt = (instrument: string, svg: string): ImageSource => ({
    path: `assets/instruments/${instrument}.png`,
    size: ART_SIZE,
    svg,
  });
  const createIcon = (name: string, body: string): ImageSource => ({
    path: `assets/${name}.png`,
    size: ICON_SIZE,
    svg: wrapSvg(body),
  });
  return [
    ...Object.entries(GAME_ICON_NAMES).map(([instrument, iconName]) =>
      createArt(instrument, wrapSvg(icons.icons[iconName].body)),
    ),
    ...DRAWN_INSTRUMENTS.map((instrument) =>
      createArt(instrument, readFileSync(`assets/drawings/${instrument}.svg`, "utf8")),
    ),
    createIcon("icon", background + drawLogo(1, brandColors.highlight)),
    createIcon("adaptive-icon", drawLogo(0.66, brandColors.highlight)),
    createIcon("splash", drawLogo(0.8, brandColors.highlight)),
  ];
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const { path, size, svg } of listImages()) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin:0;color:#fff;line-height:0">${svg}</body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
