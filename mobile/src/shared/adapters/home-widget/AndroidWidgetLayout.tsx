"use no memo";

import type { JSX } from "react";
import { FlexWidget, type HexColor, SvgWidget, TextWidget } from "react-native-android-widget";

import type { WidgetContent } from "../../services/homeWidget";
import { type ColorRole, colorsByScheme, type ColorScheme } from "../../ui/theme/colors";
import { radii, spacing } from "../../ui/theme/measures";
import { WIDGET_URL } from "./widgetDefinition";

const TREND_ICON_PATH = "M2 5l4 4 3-2 5 5";
const STREAK_ICON_PATH = "M8 2c0 3-4 4-4 8a4 4 0 0 0 8 0c0-3-2-6-4-8z";
const ON_PACE_ICON_PATH = "M3 9l3 3 7-8";
const OFF_PACE_ICON_PATH = "M8 3v6M8 13v0.1";
const MIN_STATUS_HEIGHT_DP = 165;
const MIN_FORECAST_WIDTH_DP = 330;

interface LabelProps {
  text: string;
  fontSize: number;
  color: HexColor;
  isBold?: boolean;
}

// The widget is a bitmap of fixed size, so scaled text would be clipped.
function Label({ text, fontSize, color, isBold }: LabelProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, color, fontWeight: isBold ? "700" : "500" }}
    />
  );
}

interface AndroidWidgetLayoutProps {
  content: WidgetContent;
  scheme: ColorScheme;
  widthDp: number;
  heightDp: number;
}

/** The library calls components as plain functions, so they cannot use hooks. */
export function AndroidWidgetLayout({ content, scheme, widthDp, heightDp }: AndroidWidgetLayoutProps): JSX.Element {
  const { title, headline, unit, trend, streak, status, isOnPace, forecast } = content;
  const colors = colorsByScheme[scheme] as Record<ColorRole, HexColor>;
  const isNarrow = widthDp < 160;
  // A headline in stone is longer than the five characters that fit at full size.
  const figureFontSize = Math.round((isNarrow ? 30 : 36) * Math.min(5.5 / headline.length, 1));

  function renderDetail(text: string, iconPath: string, iconColor: HexColor): JSX.Element | null {
    if (!text) return null;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16"><path d="${iconPath}" fill="none" stroke="${iconColor}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
    return (
      <FlexWidget style={{ flexDirection: "row", alignItems: "center", marginTop: spacing.xs }}>
        <SvgWidget svg={svg} style={{ width: 14, height: 14, marginRight: spacing.xs }} />
        <Label text={text} fontSize={isNarrow ? 12 : 14} color={colors.text} />
      </FlexWidget>
    );
  }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={[title, `${headline} ${unit}`.trim(), status, trend, streak].filter(Boolean).join(", ")}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: isNarrow ? spacing.md : spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
      }}
    >
      <Label
        text={widthDp >= MIN_FORECAST_WIDTH_DP && forecast ? `${title} · ${forecast}` : title}
        fontSize={12}
        color={colors.secondaryText}
      />
      {unit === "" ? (
        <Label text={headline} fontSize={24} color={colors.accentText} isBold />
      ) : (
        <FlexWidget style={{ flexDirection: "row", alignItems: "flex-end" }}>
          <Label text={headline} fontSize={figureFontSize} color={colors.text} isBold />
          <FlexWidget style={{ marginLeft: spacing.xs, marginBottom: spacing.xs }}>
            <Label text={unit} fontSize={16} color={colors.secondaryText} />
          </FlexWidget>
        </FlexWidget>
      )}
      <FlexWidget style={{ flex: 1 }} />
      {heightDp >= MIN_STATUS_HEIGHT_DP
        ? renderDetail(
            status,
            isOnPace ? ON_PACE_ICON_PATH : OFF_PACE_ICON_PATH,
            isOnPace ? colors.success : colors.error,
          )
        : null}
      {renderDetail(trend, TREND_ICON_PATH, colors.trend)}
      {renderDetail(streak, STREAK_ICON_PATH, colors.accentText)}
    </FlexWidget>
  );
}
