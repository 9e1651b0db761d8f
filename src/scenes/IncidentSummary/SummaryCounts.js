import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Notice from "~/components/Notice";
import Row from "~/components/Row";
import SectionHeader from "~/components/SectionHeader";
import Touchable from "~/components/Touchable";
import { TRIAGE_CATEGORIES } from "~/domain/enums";
import { ON_SCENE_STATUSES, PEOPLE_KINDS } from "~/domain/incidentSummary";
import useFilterLabel from "~/hooks/useFilterLabel";
import { useTheme } from "~/theme";

import BarChart from "./BarChart";
import CapacityCard from "./CapacityCard";
import CountTile from "./CountTile";

const TRIAGE_ROWS = [TRIAGE_CATEGORIES.slice(0, 3), TRIAGE_CATEGORIES.slice(3)];

/** Each count opens the Records tab with the filters that select exactly the counted records. */
export default function SummaryCounts({ summary, capacities }) {
  const { t } = useTranslation("incidentSummary");
  const { colors, spacing, triage: triageColors } = useTheme();
  const navigation = useNavigation();
  const getFilterLabel = useFilterLabel();
  const immediateText = t("immediateOnScene", { count: summary.immediateOnSceneCount });

  const openRecords = (filters) =>
    navigation.navigate("Records", { filters: { kind: PEOPLE_KINDS, ...filters } });

  const buildRows = (field, countsByValue) =>
    Array.from(countsByValue, ([value, counts]) => ({
      value,
      counts,
      label: getFilterLabel(field, value),
      onPress: () => openRecords({ [field]: [value] }),
    }));

  return (
    <>
      <View style={{ gap: spacing.sm }}>
        {TRIAGE_ROWS.map((categories) => (
          <Row key={categories[0]}>
            {categories.map((triage) => (
              <CountTile
                key={triage}
                label={t(`domain:triage.${triage}`)}
                count={summary.people.byTriage[triage]}
                colors={triageColors[triage]}
                onPress={() => openRecords({ triage: [triage] })}
              />
            ))}
          </Row>
        ))}
      </View>
      {summary.immediateOnSceneCount > 0 && (
        <Touchable
          label={immediateText}
          onPress={() => openRecords({ triage: ["immediate"], status: ON_SCENE_STATUSES })}
        >
          <Notice tone="warning" icon="timer-alert-outline" title={immediateText} />
        </Touchable>
      )}
      <BarChart title={t("byStatus")} rows={buildRows("status", summary.countsByStatus)} />
      <BarChart
        title={t("byFacility")}
        rows={buildRows("destinationFacilityId", summary.countsByFacilityId).sort(compareRowTotals)}
        emptyText={t("noDestinations")}
      />
      <CapacityCard capacities={capacities} />
      <SectionHeader title={t("petsAndProperty")} />
      <Row>
        {Object.entries(summary.countByKind).map(([kind, count]) => (
          <CountTile
            key={kind}
            label={t(`kind.${kind}`)}
            count={count}
            colors={{ fill: colors.surface, text: colors.text, border: colors.divider }}
            onPress={() => openRecords({ kind: [kind] })}
          />
        ))}
      </Row>
    </>
  );
}

function compareRowTotals(first, second) {
  return second.counts.total - first.counts.total || first.label.localeCompare(second.label);
}
