import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { PaceStatus, WeightProgress } from "@/entities/weight";
import { WeightSparkline } from "@/features/view-weight-chart";
import { t } from "@/shared/i18n";
import { getWeightFigure, type WeightUnit } from "@/shared/lib/units";
import {
  type ColorRole,
  Figure,
  getSurfaceFill,
  Icon,
  type IconName,
  radii,
  spacing,
  Text,
  Touchable,
  useColors,
  WrapRow,
} from "@/shared/ui";

import { describeEstimate, describeNextStep, listBannerFacts, type WeighInAllowance } from "../model/describeProgress";

type BannerColors = Record<"background" | "text" | "accent" | "detail", ColorRole>;

const POSITIVE_COLORS: BannerColors = {
  background: "positiveBanner",
  text: "onDark",
  accent: "positiveBannerAccent",
  detail: "positiveBannerAccent",
};
const NEGATIVE_COLORS: BannerColors = {
  background: "negativeBanner",
  text: "onDark",
  accent: "negativeBannerAccent",
  detail: "negativeBannerAccent",
};
const NEUTRAL_COLORS: BannerColors = { background: "surface", text: "text", accent: "trend", detail: "secondaryText" };

const APPEARANCES: Record<PaceStatus, BannerColors & { icon: IconName }> = {
  insufficientData: { ...NEUTRAL_COLORS, icon: "hourglass-outline" },
  onPace: { ...POSITIVE_COLORS, icon: "checkmark-circle" },
  goalReached: { ...POSITIVE_COLORS, icon: "trophy" },
  behindPlan: { ...NEGATIVE_COLORS, icon: "alert-circle" },
  wrongDirection: { ...NEGATIVE_COLORS, icon: "alert-circle" },
  outOfRange: { ...NEGATIVE_COLORS, icon: "alert-circle" },
};

/** At the default text size. With less room, the arrival moves to its own row. */
const MIN_ARRIVAL_WIDTH = 96;
/** Keeps the facts on one row, and so the calories on the screen. The Weight tab shows them at full scale. */
const MAX_FACT_FONT_SCALE = 1.3;

/** "compact" reduces the vertical spacing. "minimal" also leaves the reason and the facts to the Weight tab. */
export type BannerSize = "regular" | "compact" | "minimal";

interface StatusBannerProps {
  progress: WeightProgress;
  unit: WeightUnit;
  allowance: WeighInAllowance;
  size: BannerSize;
  onPress: () => void;
  /** An action for the current status. */
  children?: ReactNode;
}

function BannerFacts({
  progress,
  unit,
  allowance,
}: Pick<StatusBannerProps, "progress" | "unit" | "allowance">): ReactNode {
  const colors = useColors();
  const minArrivalWidth = MIN_ARRIVAL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FACT_FONT_SCALE);
  // A maintain range keeps its natural width, so it moves to its own row instead of wrapping.
  const lastFactStyle = progress.plan.goalType !== "maintain" && { flexGrow: 1, flexBasis: minArrivalWidth };
  const { text, detail } = APPEARANCES[progress.status];
  return (
    <>
      <View style={[styles.divider, { backgroundColor: colors[detail] }]} />
      <WrapRow style={styles.facts}>
        {listBannerFacts(progress, unit, allowance).map(({ label, value }, index, facts) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={index === facts.length - 1 && lastFactStyle}
          >
            <Text variant="caption" color={detail} maxFontSizeMultiplier={MAX_FACT_FONT_SCALE}>
              {label}
            </Text>
            <Text weight="semibold" color={text} maxFontSizeMultiplier={MAX_FACT_FONT_SCALE}>
              {value}
            </Text>
          </View>
        ))}
      </WrapRow>
    </>
  );
}

export function StatusBanner({ progress, unit, allowance, size, onPress, children }: StatusBannerProps): ReactNode {
  const colors = useColors();
  const { background, text, accent, detail, icon } = APPEARANCES[progress.status];
  const isNewUser = progress.latestReading === null;
  // Before the first reading, the instruction needs the height of the facts.
  const hasFacts = size === "regular" || (size === "compact" && !isNewUser);
  const nextStep = describeNextStep(progress, allowance);
  return (
    <View
      testID="status-banner"
      style={[
        styles.banner,
        size !== "regular" && styles.compactBanner,
        { ...getSurfaceFill(colors), backgroundColor: colors[background] },
      ]}
    >
      <Touchable accessibilityHint={t("today.banner.hint")} onPress={onPress} hitSlop={spacing.lg}>
        <View style={styles.row}>
          <Icon name={isNewUser ? "sunny-outline" : icon} size={18} color={accent} />
          <WrapRow style={styles.titles}>
            <Text weight="semibold" color={accent}>
              {isNewUser ? t("today.banner.firstTitle") : t(`weight.status.${progress.status}`)}
            </Text>
            {progress.estimate.kind === "average" && (
              <Text variant="caption" color={detail}>
                {t("weight.status.insufficientData")}
              </Text>
            )}
          </WrapRow>
          <Icon name="chevron-forward" size={18} color={detail} />
        </View>
        <View style={styles.row}>
          <Figure
            {...getWeightFigure(progress.estimate.weightKg, unit)}
            variant={unit === "st" ? "figure" : "largeFigure"}
            color={text}
            unitColor={text}
          />
          <View style={styles.fill}>
            <WeightSparkline progress={progress} color={accent} />
          </View>
        </View>
        {size !== "minimal" && (
          <Text variant="detail" color={detail}>
            {describeEstimate(progress, unit)}
          </Text>
        )}
        {nextStep !== null && (
          <Text variant="detail" color={text} style={styles.nextStep}>
            {nextStep}
          </Text>
        )}
      </Touchable>
      {hasFacts && <BannerFacts progress={progress} unit={unit} allowance={allowance} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  compactBanner: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  titles: { flex: 1, alignItems: "baseline", justifyContent: "space-between", rowGap: 0 },
  nextStep: { marginTop: spacing.sm },
  facts: { columnGap: 20, rowGap: spacing.xs },
  divider: { height: 1, opacity: 0.25 },
});
