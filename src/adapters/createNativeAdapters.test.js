import { createFakeAdapters } from "../../dev/fakes/createFakeAdapters";
import { createNativeAdapters } from "./createNativeAdapters";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-sqlite", () => ({}));

function listMethodPaths(adapters) {
  return Object.entries(adapters).flatMap(([adapterName, adapter]) =>
    Object.keys(adapter).map((methodName) => `${adapterName}.${methodName}`),
  );
}

test("has a fake for each native adapter method", () => {
  const nativeMethodPaths = listMethodPaths(createNativeAdapters({ serverUrl: "https://tagtrail.example" }));

  expect(listMethodPaths(createFakeAdapters())).toEqual(expect.arrayContaining(nativeMethodPaths));
});
