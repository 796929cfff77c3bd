import { expect, type Locator, type Page } from "@playwright/test";

import type { Lesson } from "@/src/domain/lessons/lesson";

import { getButton, getRadio } from "./app";

export const CATALOGUE_URL = /\/catalogue\?/;
export const STREAM_URL = /\/lessons\/[^/]+\/stream$/;
export const VIDEO_URL = /\.mp4/;
/** The dev server renders a sample video on its first request. */
export const VIDEO_TIMEOUT = { timeout: 45_000 };

const escapePattern = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

export function getNextLessonCard(page: Page): Locator {
  return getButton(page, /^Next lesson: /);
}

export function getLessonRow(page: Page, title: string): Locator {
  return getButton(page, new RegExp(`^${escapePattern(title)}, `));
}

export async function switchInstrument(page: Page, name: string): Promise<void> {
  await getButton(page, /switch instrument$/).click();
  await getRadio(page, new RegExp(`^${name}`)).click();
}

export function getVideoTimeSec(page: Page): Promise<number> {
  return page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function waitForVideoTime(page: Page, timeSec: number): Promise<void> {
  await expect
    .poll(() => getVideoTimeSec(page), { ...VIDEO_TIMEOUT, intervals: [100] })
    .toBeGreaterThan(timeSec);
}

/** Serves the real catalogue with `edit` applied to its lessons. */
export async function editCatalogue(
  page: Page,
  edit: (lessons: Lesson[]) => Lesson[],
): Promise<void> {
  await page.route(CATALOGUE_URL, async (route) => {
    const response = await page.request.get(route.request().url());
    const { lessons } = await response.json();
    await route.fulfill({ json: { lessons: edit(lessons) } });
  });
}

export async function refuseStreams(page: Page, status: number, code: string): Promise<void> {
  await page.route(STREAM_URL, (route) => route.fulfill({ status, json: { code, message: code } }));
}
