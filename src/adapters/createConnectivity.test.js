import NetInfo from "@react-native-community/netinfo";

import { createConnectivity } from "./createConnectivity";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const serverUrl = "https://tagtrail.example";

test("probes the server's health route instead of a third party", () => {
  createConnectivity({ serverUrl });

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: "https://tagtrail.example/health",
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("reports %j as %s", (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce((handleChange) => handleChange(state));

  createConnectivity({ serverUrl }).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test("returns NetInfo's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  expect(createConnectivity({ serverUrl }).subscribe(jest.fn())).toBe(unsubscribe);
});
