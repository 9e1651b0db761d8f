import useDirectoryStore from "./useDirectoryStore";

/** Returns name lookups. Each yields undefined for an id that is null or absent from the directory. */
export default function useDirectoryNames() {
  const facilities = useDirectoryStore((state) => state.facilities);
  const units = useDirectoryStore((state) => state.units);
  return {
    getFacilityName: (facilityId) => facilities.find(({ id }) => id === facilityId)?.name,
    getUnitName: (unitId) => units.find(({ id }) => id === unitId)?.name,
  };
}
