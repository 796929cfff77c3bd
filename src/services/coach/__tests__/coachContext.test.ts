import { saveAttempt } from "@/src/storage/attempts";
import { appendMessage } from "@/src/storage/coachMessages";
import { insertSession } from "@/src/storage/sessions";
import {
  buildAttempt,
  buildSession,
  createTestScope,
  TRUMPET_PROFILE,
} from "@/src/testing/fixtures";

import { buildCoachContext } from "../coachContext";

const LOCAL_NOON = new Date(2027, 2, 20, 12);
const getContext = (scope) => buildCoachContext(scope, TRUMPET_PROFILE, LOCAL_NOON);

const addMessage = (scope, id, status) =>
  appendMessage(scope, { id, role: "user", text: id, links: [], status }, LOCAL_NOON);

test("holds the sessions of the last 14 days, without their notes", async () => {
  const scope = await createTestScope();
  for (const date of ["2027-03-06", "2027-03-07"]) {
    await insertSession(scope, buildSession({ id: date, date, note: "Private" }), LOCAL_NOON);
  }

  expect((await getContext(scope)).sessions).toEqual([
    { date: "2027-03-07", minutes: 25, type: "repertoire" },
  ]);
});

test("holds the latest five attempts", async () => {
  const scope = await createTestScope();
  for (let day = 1; day <= 7; day++) {
    const attempt = buildAttempt({
      id: `${day}`,
      overall: day,
      recordedAt: `2027-03-0${day}T12:00:00.000Z`,
    });
    await saveAttempt(scope, attempt, LOCAL_NOON);
  }

  expect((await getContext(scope)).attempts.map(({ overall }) => overall)).toEqual([7, 6, 5, 4, 3]);
});

test("holds the latest 20 sent messages, oldest first", async () => {
  const scope = await createTestScope();
  const ids = Array.from({ length: 25 }, (_, index) => `message-${index}`);
  for (const id of ids) await addMessage(scope, id, "sent");
  await addMessage(scope, "unanswered", "failed");

  expect((await getContext(scope)).messages.map(({ text }) => text)).toEqual(ids.slice(5));
});
