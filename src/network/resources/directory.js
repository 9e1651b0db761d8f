import { isEntity, isEntityList } from "../responses";

/** @typedef {import("../api").components["schemas"]} Schemas */

export function createDirectoryCalls(callApi) {
  return {
    /** @returns {Promise<Schemas["Profile"]>} */
    getProfile: () =>
      callApi({ url: "/me", isExpected: (body) => isEntity(body) && Array.isArray(body.roles) }),

    /** @returns {Promise<Schemas["Facility"][]>} */
    listFacilities: () => callApi({ url: "/facilities", isExpected: isEntityList }),

    /** @returns {Promise<Schemas["Unit"][]>} */
    listUnits: () => callApi({ url: "/units", isExpected: isEntityList }),
  };
}
