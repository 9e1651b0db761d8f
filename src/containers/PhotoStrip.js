import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import { useThemedStyles } from "~/theme";

import PhotoThumbnail from "./PhotoThumbnail";

export default function PhotoStrip({ record: { id: recordId, photos } }) {
  const { t } = useTranslation("photos");
  const styles = useThemedStyles(getStyles);
  const navigation = useNavigation();
  if (photos.length === 0) return null;

  return (
    <Card>
      <SectionHeader title={t("title")} />
      <View style={styles.thumbnails}>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            title={t("position", { position: index + 1, count: photos.length })}
            onPress={() => navigation.navigate("PhotoViewer", { recordId, photoId: photo.id })}
          />
        ))}
      </View>
    </Card>
  );
}

const getStyles = ({ spacing }) => ({
  thumbnails: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
