import { useNavigation, useRoute } from "@react-navigation/native";
import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import useCurrentTime from "~/hooks/useCurrentTime";

import { toRecordFields } from "./formValues";

/** Returns `openScanner(mode)`. The form stays mounted, and receives the result as the route's `scan`. */
export default function useOpenScanner() {
  const navigation = useNavigation();
  const recordId = useRoute().params?.recordId;
  const { getValues } = useFormContext();
  const currentTime = useCurrentTime();

  return function openScanner(mode) {
    Keyboard.dismiss();
    navigation.push("Scanner", { mode, recordId, draftFields: toRecordFields(getValues(), currentTime) });
  };
}
