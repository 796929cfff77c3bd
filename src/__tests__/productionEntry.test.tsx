import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import "@/index";
import { stubServer } from "@/src/testing/stubServer";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { apiBaseUrl: "https://api.example.com" } },
}));
jest.mock("expo-audio", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@/src/storage/expoSqliteConnection", () => ({
  openExpoSqliteConnection: jest.requireActual("@/src/testing/sqlJsConnection").openSqlJsConnection,
}));

test("the production entry boots to Welcome, with no dev menu", async () => {
  stubServer({});
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;

  render(<Root />);

  expect(await screen.findByRole("button", { name: "Continue as guest" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Dev menu" })).toBeNull();
});
