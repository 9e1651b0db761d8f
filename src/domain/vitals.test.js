import vitalsCases from "../../contracts/vitals.json";
import { getInvalidVitals, normalizeVitals } from "./vitals";

describe("getInvalidVitals", () => {
  test.each(vitalsCases)("$name", ({ vitals, invalidFields }) => {
    expect(getInvalidVitals(vitals)).toEqual(invalidFields);
  });

  test("accepts a record without vitals", () => {
    expect(getInvalidVitals(null)).toEqual([]);
  });
});

describe("normalizeVitals", () => {
  test.each([null, {}, { hr: null }])("returns null for %j", (vitals) => {
    expect(normalizeVitals(vitals)).toBeNull();
  });

  test("keeps a zero and fills the missing vitals with null", () => {
    expect(normalizeVitals({ hr: 0 })).toEqual({
      hr: 0,
      rr: null,
      sbp: null,
      dbp: null,
      spo2: null,
      gcs: null,
    });
  });
});
