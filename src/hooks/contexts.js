import { createContext } from "react";

export const AdaptersContext = createContext(null);
export const AuthStoreContext = createContext(null);
export const DeviceTimeContext = createContext(null);
export const LockStoreContext = createContext(null);
export const SessionContext = createContext(null);
