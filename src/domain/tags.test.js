import tagCases from "../../contracts/tags.json";
import { normalizeTagNumber } from "./tags";

test.each(tagCases)("normalizeTagNumber $name", ({ input, expected }) => {
  expect(normalizeTagNumber(input)).toBe(expected);
});
