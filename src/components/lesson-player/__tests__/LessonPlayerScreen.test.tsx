import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { unreleasedPlayers } from "@/src/testing/expoVideoMock";
import { buildLesson } from "@/src/testing/lessonFixtures";
import { pressControl, renderApp } from "@/src/testing/renderApp";
import { createJsonResponse } from "@/src/testing/stubServer";

const LESSON = buildLesson({
  exercise: { kind: "longTone", note: "G4", durationSec: 8, dynamic: "mf" },
});

async function playLesson() {
  await renderApp({
    routes: {
      "GET /catalogue": () => createJsonResponse({ lessons: [LESSON] }),
      [`GET /lessons/${LESSON.id}/stream`]: () => createJsonResponse({ url: "/video.mp4" }),
    },
  });
  await pressControl("button", /^Next lesson/);
  await screen.findByRole("button", { name: "Pause" });
  const [player] = unreleasedPlayers;
  act(() => player.setStatus("readyToPlay"));
  return player;
}

test("a screen reader moves the scrubber by ten seconds", async () => {
  const player = await playLesson();
  const scrubber = screen.getByRole("adjustable", { name: "Playback position" });

  fireEvent(scrubber, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(player.currentTime).toBe(10);
  expect(scrubber).toHaveAccessibilityValue({ text: "0:10 of 5:00" });
});

test("the native player is released when the exercise opens above the lesson", async () => {
  await playLesson();
  await pressControl("button", "Practise this");
  await waitFor(() => expect(unreleasedPlayers.size).toBe(0));
});
