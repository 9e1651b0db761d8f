import { useImperativeHandle, useState } from "react";
import { Image } from "react-native";

import { drawEcgPicture } from "./drawEcgPicture";

export default function PreviewPhotoViewfinder({ style, ref }) {
  const [picture] = useState(drawEcgPicture);
  useImperativeHandle(ref, () => ({ takePicture: async () => picture }));
  return (
    <Image
      source={{ uri: picture.uri }}
      resizeMode="contain"
      accessibilityIgnoresInvertColors
      style={style}
    />
  );
}
