import { createContext } from "react";

/** Holds the ref of the form's ScrollPage. */
export const ScrollViewContext = createContext(null);
