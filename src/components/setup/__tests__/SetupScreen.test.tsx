import { screen } from "@testing-library/react-native";

import { findProfile } from "@/src/storage/profiles";
import { pressControl, renderApp } from "@/src/testing/renderApp";

async function chooseInstrument(name) {
  const scope = await renderApp({ profile: null });
  await pressControl("button", "Continue as guest");
  await pressControl("radio", name);
  await pressControl("button", "Continue");
  return scope;
}

test("saves the chosen instrument, saxophone type, level and reference pitch", async () => {
  const scope = await chooseInstrument(/^Saxophone/);

  await pressControl("radio", "Tenor");
  await pressControl("radio", /^Advanced/);
  await pressControl("button", "Decrease reference pitch");
  await pressControl("button", "Start practising");

  await screen.findByRole("tab", { name: "Home" });
  expect(await findProfile(scope)).toMatchObject({
    instrument: "saxophone",
    transposition: "tenorSaxophone",
    level: "advanced",
    dailyTargetMin: 30,
    a4Hz: 441,
  });
});

test("keeps the selection when the player goes back to the instruments", async () => {
  await chooseInstrument(/^Tuba/);

  await pressControl("button", "Change instrument");

  expect(screen.getByRole("radio", { name: /^Tuba/ })).toBeChecked();
});
