import { View } from "react-native";

import { useTheme, useThemedStyles } from "~/theme";

import Icon from "./Icon";

export default function IconTile({ icon, tone = "info" }) {
  const styles = useThemedStyles(getStyles);
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} size={26} />
    </View>
  );
}

const getStyles = ({ radii }) => ({
  tile: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
