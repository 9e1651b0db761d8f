import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import Button from "~/components/Button";
import { useThemedStyles } from "~/theme";

const MAX_SCALE = 8;
const ZOOM_FACTOR = 2;

/** Shows the image at `uri`, of `width` by `height` pixels. The buttons replace gestures that gloves prevent. */
export default function ZoomablePhoto({ uri, width, height, label }) {
  const { t } = useTranslation("photos");
  const styles = useThemedStyles(getStyles);
  const zoomRef = useRef(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [rotationDegrees, setRotationDegrees] = useState(0);

  const isTransposed = rotationDegrees % 180 !== 0;
  const frameSize = fitContainer(isTransposed ? height / width : width / height, viewport);
  const imageSize = isTransposed ? { width: frameSize.height, height: frameSize.width } : frameSize;

  const multiplyScale = (factor) => zoomRef.current.zoom(zoomRef.current.getState().scale * factor);

  function rotateImage() {
    zoomRef.current.reset(false);
    setRotationDegrees((rotationDegrees + 90) % 360);
  }

  return (
    <View style={styles.container}>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures>
          <View accessible role="img" aria-label={label} style={[styles.frame, frameSize]}>
            <Image
              source={{ uri }}
              // Android would otherwise be free to decode at the unzoomed size.
              resizeMethod="none"
              style={[imageSize, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}
            />
          </View>
        </ResumableZoom>
      </View>
      <View style={styles.controls}>
        <Control
          icon="magnify-minus-outline"
          label={t("zoomOut")}
          onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
        />
        <Control icon="rotate-right" label={t("rotate")} onPress={rotateImage} />
        <Control icon="magnify-plus-outline" label={t("zoomIn")} onPress={() => multiplyScale(ZOOM_FACTOR)} />
      </View>
    </View>
  );
}

function Control(props) {
  const styles = useThemedStyles(getStyles);
  return <Button variant="tonal" isIconOnly style={styles.control} {...props} />;
}

const getStyles = ({ spacing }) => ({
  container: { flex: 1 },
  viewport: { flex: 1, overflow: "hidden" },
  frame: { alignItems: "center", justifyContent: "center" },
  controls: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  control: { flex: 1 },
});
