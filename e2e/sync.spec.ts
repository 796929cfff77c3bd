import {
  buildTodaySession,
  createAccount,
  listServerMinutes,
  openSettings,
  readServerRows,
  signInWith,
  startSignedIn,
} from "./support/accounts";
import { getButton, getText, openTab, runDevAction, setDevMode } from "./support/app";
import { getNextLessonCard, waitForVideoTime } from "./support/lessons";
import { openShortScale, recordToResult } from "./support/practice";
import {
  fillLog,
  getPracticeTotal,
  getSessionButton,
  logPractice,
  saveLog,
} from "./support/progress";
import { disableLiveReload, expect, test } from "./support/test";

test("acceptance 8: an offline log appears in the chart, and syncs after reconnecting", async ({
  page,
  context,
}) => {
  const email = await startSignedIn(page);
  await context.setOffline(true);

  await logPractice(page, { minutes: 25, type: "Repertoire" });

  await expect(getPracticeTotal(page)).toHaveText("25 min");
  await expect(page.getByTestId("minutes-repertoire")).toContainText("25 min");
  expect(await listServerMinutes(email)).toEqual([]);

  await context.setOffline(false);

  await expect
    .poll(async () => (await readServerRows(email)).sessions)
    .toMatchObject([{ minutes: 25, type: "repertoire" }]);
  await openSettings(page);
  await expect(getText(page, "Up to date")).toBeVisible();
});

test("two open devices converge on a log, its edit and its deletion", async ({ page, browser }) => {
  const note = "合奏の練習 🎺";
  const { email } = await createAccount([]);
  const otherPage = await browser.newPage();
  await disableLiveReload(otherPage);
  for (const device of [page, otherPage]) {
    await device.goto("/");
    await signInWith(device, "Google", email);
    await openTab(device, "Progress");
  }

  await logPractice(page, { minutes: 25, note });
  await expect(getText(otherPage, note)).toBeVisible();

  await getSessionButton(otherPage, "Edit", "Repertoire, 25 min").click();
  await fillLog(otherPage, { minutes: 40 });
  await saveLog(otherPage);
  await expect(getPracticeTotal(page)).toHaveText("40 min");

  await getSessionButton(page, "Delete", "Repertoire, 40 min").click();
  await expect(getText(otherPage, "Log your first practice to see charts.")).toBeVisible();
  await otherPage.close();
});

test("a first sync shows its progress page by page, and skips Instrument Setup", async ({
  page,
}) => {
  const { email } = await createAccount(
    Array.from({ length: 299 }, (_, index) => buildTodaySession({ id: `${index}`, minutes: 1 })),
  );
  const progress = getText(page, "200 of 300 entries");
  await page.route("**/sync?since=200*", async (route) => {
    await progress.waitFor();
    await route.continue();
  });
  await page.goto("/");

  await signInWith(page, "Google", email);

  await openTab(page, "Progress");
  await expect(getPracticeTotal(page)).toHaveText("4 h 59 min");
});

test("a failed first sync offers a retry, and not Instrument Setup", async ({ page }) => {
  const { email } = await createAccount([]);
  await page.route("**/sync*", (route) => route.abort());
  await page.goto("/");
  await signInWith(page, "Google", email);
  await expect(getText(page, "Couldn't fetch your practice")).toBeVisible();
  await page.reload();
  const retried = page.waitForRequest("**/sync*");
  await getButton(page, "Try again").click();
  await retried;

  await page.unroute("**/sync*");

  await openSettings(page);
  await expect(getButton(page, /^Horn/)).toBeVisible();
});

test("a failed push is retried with no action from the player", async ({ page }) => {
  const { email } = await createAccount([]);
  await page.goto("/");
  await signInWith(page, "Google", email);
  await page.route("**/sync", (route) => route.abort(), { times: 2 });

  await logPractice(page, { minutes: 25 });

  await expect.poll(() => listServerMinutes(email), { timeout: 40_000 }).toEqual([25]);
});

test("the server accepts a recorded scale, a long tone and a watched lesson", async ({ page }) => {
  test.slow();
  const email = await startSignedIn(page);
  await runDevAction(page, "Buy premium");
  await setDevMode(page, "Microphone", "sharp");

  await getNextLessonCard(page).click();
  await waitForVideoTime(page, 6);
  await getButton(page, "Back").click();
  await openTab(page, "Practice");
  await openShortScale(page);
  await recordToResult(page);
  await getButton(page, "Practise D4 as a long tone").click();
  await setDevMode(page, "Microphone", "correct");
  await recordToResult(page);

  await expect.poll(async () => (await readServerRows(email)).attempts).toHaveLength(2);
  const { sessions, lessonProgress } = await readServerRows(email);
  expect(sessions.map(({ type }) => type).sort()).toEqual(["lesson", "longTone", "scale"]);
  expect(lessonProgress).toHaveLength(1);
});
