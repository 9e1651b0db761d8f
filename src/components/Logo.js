import { View } from "react-native";

import { useThemedStyles } from "~/theme";

import Icon from "./Icon";

// Equals the splash screen's `imageWidth` in app.config.js.
const LOGO_SIZE = 112;

export default function Logo() {
  const styles = useThemedStyles(getStyles);
  return (
    <View style={styles.tile}>
      <Icon name="tag-heart" size={71} color="header" />
    </View>
  );
}

const getStyles = ({ colors }) => ({
  tile: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: LOGO_SIZE / 4,
    backgroundColor: colors.onHeader,
  },
});
