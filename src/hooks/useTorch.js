import { useState } from "react";
import { useTranslation } from "react-i18next";

/** `torchAction` is one of Screen's `headerActions`. */
export default function useTorch() {
  const { t } = useTranslation("scanner");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const torchAction = {
    icon: isTorchOn ? "flashlight-off" : "flashlight",
    label: t(isTorchOn ? "torchOff" : "torchOn"),
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  return { isTorchOn, torchAction };
}
