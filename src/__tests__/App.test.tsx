import { render, screen } from "@testing-library/react-native";

import { App } from "@/src/App";
import { pressControl } from "@/src/testing/renderApp";
import { openSqlJsConnection } from "@/src/testing/sqlJsConnection";
import { createTestAdapters } from "@/src/testing/testAdapters";

test("a database that fails to open shows an error whose retry starts the app", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const openConnection = jest
    .fn(openSqlJsConnection)
    .mockRejectedValueOnce(new Error("Disk I/O error"));
  render(<App adapters={await createTestAdapters({ openConnection })} />);

  await pressControl("button", "Try again");

  expect(await screen.findByRole("button", { name: "Continue as guest" })).toBeOnTheScreen();
});
