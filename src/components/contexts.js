import { createContext } from "react";

/** True for content that the user must not perceive, such as the screens under the lock. */
export const IsConcealedContext = createContext(false);
export const SheetHostContext = createContext(null);
