import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import usePhotoImage from "~/hooks/usePhotoImage";
import { joinSpokenParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

import SyncIcon from "./SyncIcon";

const THUMBNAIL_SIZE = 100;
export const PLACEHOLDER_ICONS = {
  loading: "image-outline",
  offline: "cloud-off-outline",
  missing: "image-off-outline",
  failed: "image-broken-variant",
};
const SYNC_STATES = { pending: "queued", failed: "local" };

export default function PhotoThumbnail({ photo, title, onPress }) {
  const { t } = useTranslation("photos");
  const styles = useThemedStyles(getStyles);
  const { loadState, uri } = usePhotoImage(photo, "thumbnail");
  const { caption, uploadState } = photo;
  const isUnsent = uploadState !== "uploaded";
  const label = joinSpokenParts(title, caption, isUnsent && t(`uploadState.${uploadState}`));

  return (
    <Touchable label={label} style={styles.thumbnail} onPress={onPress}>
      <View style={styles.frame}>
        {uri ? (
          <Image testID="photo-thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={PLACEHOLDER_ICONS[loadState]} size={28} color="muted" />
        )}
        {isUnsent && (
          <View style={styles.syncIcon}>
            <SyncIcon syncState={SYNC_STATES[uploadState]} />
          </View>
        )}
      </View>
      {caption ? (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const getStyles = ({ colors, radii, spacing }) => ({
  thumbnail: { width: THUMBNAIL_SIZE, gap: spacing.xs },
  frame: {
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.neutralContainer,
  },
  syncIcon: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
});
