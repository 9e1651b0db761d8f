import { parseServerUrl } from "./parseServerUrl";

test.each(["https://ems.example", "https://ems.example/", " https://ems.example "])(
  "normalizes %j",
  (text) => {
    expect(parseServerUrl(text)).toBe("https://ems.example");
  },
);

test.each([undefined, "", "ems.example", "https://"])("rejects %j", (text) => {
  expect(() => parseServerUrl(text)).toThrow("EXPO_PUBLIC_SERVER_URL");
});
