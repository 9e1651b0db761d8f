import { View } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import { useThemedStyles } from "~/theme";

export default function QuestionCard({ title, hint, children }) {
  const styles = useThemedStyles(getStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text weight="bold" style={styles.title}>
          {title}
        </Text>
        {hint ? (
          <Text variant="secondary" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const getStyles = ({ spacing }) => ({
  card: { paddingHorizontal: spacing.md },
  titles: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.md },
  title: { flexGrow: 1 },
});
