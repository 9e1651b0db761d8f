import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import Button from "~/components/Button";
import Row from "~/components/Row";
import Text from "~/components/Text";
import MissingRecordScreen from "~/containers/MissingRecordScreen";
import Screen from "~/containers/Screen";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecord from "~/hooks/useRecord";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { formatClockTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

import FullPhoto from "./FullPhoto";
import UnavailablePhoto from "./UnavailablePhoto";
import UploadNotice from "./UploadNotice";

export default function PhotoViewer({ navigation, route: { params } }) {
  const { t } = useTranslation("photos");
  const currentTime = useCurrentTime();
  const record = useRecord(params.recordId);
  if (!record) return <MissingRecordScreen />;

  const { photos } = record;
  const subtitle = formatRecordTitle(record);
  const index = photos.findIndex(({ id }) => id === params.photoId);
  const photo = photos[index];
  if (!photo) {
    return (
      <Screen title={t("viewer.title")} subtitle={subtitle}>
        <UnavailablePhoto loadState="missing" />
      </Screen>
    );
  }

  const getPagerProps = (targetPhoto) => ({
    variant: "outlined",
    isCompact: true,
    disabled: !targetPhoto,
    onPress: () => navigation.setParams({ photoId: targetPhoto.id }),
  });

  const footer = (
    <>
      <ScrollView style={styles.description}>
        {photo.caption ? <Text weight="bold">{photo.caption}</Text> : null}
        <Text variant="secondary" color="muted">
          {joinParts(photo.takenByName, formatClockTime(photo.takenAt, currentTime))}
        </Text>
      </ScrollView>
      <UploadNotice photo={photo} />
      {photos.length > 1 && (
        <Row>
          <Button label={t("viewer.previous")} {...getPagerProps(photos[index - 1])} />
          <Button label={t("viewer.next")} {...getPagerProps(photos[index + 1])} />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title={t("position", { position: index + 1, count: photos.length })}
      subtitle={subtitle}
      footer={footer}
    >
      <FullPhoto key={photo.id} photo={photo} />
    </Screen>
  );
}

// A long caption in large text scrolls instead of displacing the photo.
const styles = StyleSheet.create({ description: { maxHeight: 108 } });
