import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "~/components/Badge";
import ChipGroup from "~/components/ChipGroup";
import Text from "~/components/Text";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useUser from "~/hooks/useUser";
import { joinParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

export default function DrawerProfile() {
  const { t } = useTranslation("domain");
  const styles = useThemedStyles(getStyles);
  const user = useUser();
  const unit = useDirectoryStore((state) => state.units.find(({ id }) => id === user.unitId));
  const facility = useDirectoryStore((state) => state.facilities.find(({ id }) => id === user.facilityId));

  return (
    <View style={styles.profile}>
      <Text role="heading" variant="title" color="onHeader">
        {user.displayName}
      </Text>
      <Text variant="secondary" color="onHeader">
        {joinParts(user.organisationName, unit?.name, facility?.name)}
      </Text>
      <ChipGroup style={styles.roles}>
        {user.roles.map((role) => (
          <Badge key={role} tone="info" label={t(`role.${role}`)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const getStyles = ({ colors, spacing }) => ({
  profile: { gap: spacing.xs, padding: spacing.lg, backgroundColor: colors.header },
  roles: { marginTop: spacing.sm },
});
