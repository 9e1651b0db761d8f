import { buildRecord } from "../../dev/testing/builders";
import { buildDischargedDuplicate } from "../../dev/testing/duplicateScenarios";
import { findOwner, getBelongings, hasSeparateTransport } from "./belongings";

const owner = buildRecord({ tagNumber: "T-1", destinationFacilityId: "mercy", unitId: "medic-12" });

const indexById = (...records) => new Map(records.map((record) => [record.id, record]));

test("lists only the counted pets and property of the owner", () => {
  const pet = buildRecord({ kind: "pet", ownerId: owner.id });
  const property = buildRecord({ kind: "property", ownerId: owner.id });
  const otherRecords = [
    buildRecord({ kind: "pet" }),
    buildRecord({ kind: "patient", ownerId: owner.id }),
    buildDischargedDuplicate({ kind: "pet", duplicateTagNumber: "T-2", ownerId: owner.id }),
  ];

  expect(getBelongings(indexById(owner, pet, property, ...otherRecords), owner.id)).toEqual([pet, property]);
});

test("resolves a link to a discharged duplicate to its survivor", () => {
  const duplicate = buildDischargedDuplicate();
  const pet = buildRecord({ kind: "pet", ownerId: duplicate.id });
  const recordsById = indexById(owner, duplicate, pet);

  expect(findOwner(recordsById, pet.ownerId)).toBe(owner);
  expect(getBelongings(recordsById, owner.id)).toEqual([pet]);
});

test.each([
  [{}, false],
  [{ destinationFacilityId: "mercy", unitId: "medic-12" }, false],
  [{ destinationFacilityId: "vet" }, true],
  [{ destinationFacilityId: "mercy", unitId: "van-2" }, true],
])("hasSeparateTransport of %j is %s", (fields, expected) => {
  expect(hasSeparateTransport(buildRecord(fields), owner)).toBe(expected);
});
