import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import keyStore from "./keyStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test.each([
  ["getItem", ["name"], getItemAsync],
  ["setItem", ["name", "value"], setItemAsync],
  ["deleteItem", ["name"], deleteItemAsync],
])(
  "%s restricts the item to this device after its first unlock",
  async (methodName, args, nativeFunction) => {
    await keyStore[methodName](...args);

    expect(nativeFunction).toHaveBeenCalledWith(...args, {
      keychainAccessible: "afterFirstUnlockThisDeviceOnly",
    });
  },
);
