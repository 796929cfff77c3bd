import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { sql } from "drizzle-orm";
import { NativeModules, Platform } from "react-native";

import { getLocalDate } from "@/src/domain/time";
import { listSessionPage } from "@/src/storage/sessionLog";
import { deleteSession, insertSession } from "@/src/storage/sessions";
import { buildSession, NOW } from "@/src/testing/fixtures";
import { pressControl, renderApp } from "@/src/testing/renderApp";

// On Android the library requires its native modules as it loads.
const openAndroidDialog = jest.fn();
Object.assign(NativeModules, {
  RNCDatePicker: { open: openAndroidDialog },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
const { NativeDatePicker } = jest.requireActual("../NativeDatePicker");

async function openSessionForm() {
  const scope = await renderApp({
    adapters: { DatePicker: NativeDatePicker },
    seed: (seedScope) => insertSession(seedScope, buildSession(), NOW),
  });
  await pressControl("tab", /Progress/);
  await pressControl("button", /^Edit Repertoire/);
  await screen.findByLabelText("Note");
  return scope;
}

async function saveAndListSessions(scope) {
  await pressControl("button", "Save");
  await screen.findByText("Session updated");
  await screen.findByRole("heading", { name: "Sessions" });
  return (await listSessionPage(scope, null)).sessions;
}

/** Chooses `date` in the platform's picker, and returns the latest date that it offered. */
async function pickDate(date: Date): Promise<Date> {
  if (Platform.OS === "ios") {
    const picker = screen.UNSAFE_getByProps({ displayIOS: "compact", mode: "date" });
    fireEvent(picker, "change", { nativeEvent: { timestamp: date.getTime() } });
    return new Date(picker.props.maximumDate);
  }
  const result = { action: "dateSetAction", timestamp: date.getTime(), utcOffset: 0 };
  openAndroidDialog.mockResolvedValue(result);
  await pressControl("button", /^Date, /);
  return new Date(openAndroidDialog.mock.lastCall[0].maximumDate);
}

test("the native picker moves a session to an earlier date, and offers no later one", async () => {
  const scope = await openSessionForm();

  const maximumDate = await pickDate(new Date(2027, 2, 4, 23, 30));

  expect(getLocalDate(maximumDate)).toBe(getLocalDate(NOW));
  expect(await saveAndListSessions(scope)).toMatchObject([{ date: "2027-03-04" }]);
});

test("a failed save is shown, and a second try saves what was typed", async () => {
  const scope = await openSessionForm();
  await userEvent.paste(screen.getByLabelText("Note"), "Bars 12 to 20");
  await scope.database.run(sql`PRAGMA query_only = ON`);

  await pressControl("button", "Save");
  await screen.findByText(/^Couldn't save/);
  await scope.database.run(sql`PRAGMA query_only = OFF`);

  expect(await saveAndListSessions(scope)).toMatchObject([{ note: "Bars 12 to 20" }]);
});

test("an edit of a session that was deleted meanwhile is saved as a new session", async () => {
  const scope = await openSessionForm();
  await pressControl("radio", "45 minutes");

  await deleteSession(scope, "session-1", NOW);

  expect(await saveAndListSessions(scope)).toMatchObject([
    { id: expect.not.stringMatching("session-1"), minutes: 45 },
  ]);
});
