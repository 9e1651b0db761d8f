import { createContext } from "react";

/** Holds `{visibleFields, editableFields}`, both arrays of record field names. */
export const FieldAccessContext = createContext(null);
