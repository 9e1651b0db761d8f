import { RECORD_UPSERT } from "../outbox/upserts";
import { groupIntoRequests } from "./groupIntoRequests";

test.each([
  { itemCount: 100, isIdle: true, expectedSizes: [100] },
  { itemCount: 200, isIdle: true, expectedSizes: [50, 75, 75] },
  { itemCount: 200, isIdle: false, expectedSizes: [100, 100] },
])(
  "splits $itemCount upserts into $expectedSizes when isIdle is $isIdle",
  ({ itemCount, isIdle, expectedSizes }) => {
    const items = Array.from({ length: itemCount }, (_, id) => ({
      ...RECORD_UPSERT,
      id,
      incidentId: "incident",
    }));

    const requests = groupIntoRequests(items, { unbatchedIds: new Set(), isIdle });

    expect(requests.map(({ length }) => length)).toEqual(expectedSizes);
  },
);
