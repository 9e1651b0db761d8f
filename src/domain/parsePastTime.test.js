import { parsePastTime } from "./parsePastTime";

// A timestamp without an offset is in the local time zone.
const CURRENT_TIME = Date.parse("2027-01-09T21:14:30");

test.each([
  ["1910", 0, "2027-01-09T19:10"],
  [" 19:10 ", 0, "2027-01-09T19:10"],
  ["19.10", 0, "2027-01-09T19:10"],
  ["7:10 pm", 0, "2027-01-09T19:10"],
  ["710P.M.", 0, "2027-01-09T19:10"],
  ["7pm", 0, "2027-01-09T19:00"],
  ["710", 0, "2027-01-09T07:10"],
  ["130", 0, "2027-01-09T01:30"],
  ["0000", 0, "2027-01-09T00:00"],
  ["12:05 am", 0, "2027-01-09T00:05"],
  ["12:05 pm", 0, "2027-01-09T12:05"],
  ["2114", 0, "2027-01-09T21:14"],
  ["2359", 1, "2027-01-08T23:59"],
])("parses %j, %i days ago, as %s", (text, daysAgo, expectedTime) => {
  expect(parsePastTime(text, daysAgo, CURRENT_TIME)).toEqual({ time: new Date(expectedTime).toISOString() });
});

test.each(["", "19", "19:1", "2400", "1960", "13:10 pm", "0:10 am", "noon"])("rejects %j", (text) => {
  expect(parsePastTime(text, 0, CURRENT_TIME)).toEqual({ error: "invalid" });
});

test("rejects the next minute", () => {
  expect(parsePastTime("2115", 0, CURRENT_TIME)).toEqual({ error: "future" });
});
