import { buildAssessment, buildFacility, buildIncident, buildRecord } from "../../dev/testing/builders";
import { getFacilityChoices, getFacilityWarnings } from "./facilityChoice";

const general = buildFacility({ name: "General" });
const facilities = [
  buildFacility({ name: "Vet", capabilities: ["vet"] }),
  buildFacility({ name: "Stroke", capabilities: ["stroke"] }),
  buildFacility({ name: "Shelter", capabilities: ["shelter"] }),
  buildFacility({ name: "Diverting", capabilities: ["stroke"], diversion: true }),
  general,
];
const onsetTime = new Date().toISOString();
const positiveStroke = buildAssessment({ answers: { speech: 1 }, onsetTime });
const negativeStroke = buildAssessment({ answers: { facialDroop: 0, armDrift: 0, speech: 0 } });
const diversion = { facilityId: general.id, status: "diverted" };

describe("getFacilityChoices", () => {
  test.each([
    ["a patient", { kind: "patient" }, ["General", "Stroke", "Diverting"]],
    [
      "a stroke patient",
      { kind: "patient", assessments: [positiveStroke] },
      ["Stroke", "Diverting", "General"],
    ],
    [
      "a diverted patient",
      { kind: "patient", notifications: [diversion] },
      ["Stroke", "Diverting", "General"],
    ],
    ["an evacuee", { kind: "person" }, ["Shelter"]],
    ["an injured evacuee", { kind: "person", triage: "immediate" }, ["General"]],
    ["an evacuee with stroke signs", { kind: "person", assessments: [positiveStroke] }, ["Stroke"]],
    ["a pet", { kind: "pet", triage: "immediate" }, ["Vet"]],
    ["property", { kind: "property" }, ["Shelter"]],
  ])("lists the facilities that suit %s first", (_, fields, expectedNames) => {
    const choices = getFacilityChoices({
      facilities,
      incident: buildIncident(),
      records: [buildRecord(fields)],
    });

    expect(choices.slice(0, expectedNames.length).map(({ name }) => name)).toEqual(expectedNames);
  });

  test("omits the facilities of organisations that do not participate", () => {
    const choices = getFacilityChoices({
      facilities: [general, buildFacility({ organisationId: "other" })],
      incident: buildIncident(),
      records: [buildRecord()],
    });

    expect(choices).toEqual([general]);
  });
});

describe("getFacilityWarnings", () => {
  const positiveWarning = { type: "positive", capability: "stroke" };
  const signsWarning = { type: "signsPresent", capability: "stroke" };

  test.each([
    ["positive", [positiveStroke], [positiveWarning]],
    ["signs with unknown onset", [{ ...positiveStroke, onsetTime: null }], [signsWarning]],
    ["signs for over 24 hours", [{ ...positiveStroke, onsetTime: "2020-01-01T00:00:00Z" }], [signsWarning]],
    ["positive, then negative", [positiveStroke, negativeStroke], [positiveWarning]],
    ["negative", [negativeStroke], []],
    ["incomplete", [buildAssessment()], []],
  ])("without the capability, for the stroke result: %s", (_, assessments, expected) => {
    expect(getFacilityWarnings(general, [buildRecord({ assessments })])).toEqual(expected);
  });

  test.each([
    [false, []],
    [true, [{ type: "onDiversion" }]],
  ])("with the capability, for diversion=%s", (isOnDiversion, expected) => {
    const facility = buildFacility({ capabilities: ["stroke"], diversion: isOnDiversion });

    expect(getFacilityWarnings(facility, [buildRecord({ assessments: [positiveStroke] })])).toEqual(expected);
  });

  test("warns once per capability for several records", () => {
    const trauma = buildAssessment({ type: "trauma", answers: { gcs: 9 } });
    const records = [[positiveStroke], [positiveStroke, trauma]].map((assessments) =>
      buildRecord({ assessments }),
    );

    expect(getFacilityWarnings(general, records)).toEqual([
      positiveWarning,
      { type: "positive", capability: "trauma" },
    ]);
  });

  test.each([
    ["a diversion", [diversion], [{ type: "alreadyDiverted" }]],
    ["a confirmation after a diversion", [diversion, { ...diversion, status: "confirmed" }], []],
  ])("follows the facility's last reply: %s", (_, notifications, expected) => {
    expect(getFacilityWarnings(general, [buildRecord({ notifications })])).toEqual(expected);
  });
});
