import { AccessoryWidgetBackground, HStack, Image, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { WidgetContent } from "../../services/homeWidget";
import type { Colors, ColorScheme } from "../../ui/theme/colors";

/** The widget gallery's placeholder has no props. */
export interface IosWidgetProps extends Partial<WidgetContent> {
  url?: string;
  colorsByScheme?: Record<ColorScheme, Colors>;
}

/**
 * Babel compiles this function to a string that the widget extension evaluates.
 * It can reference only its parameters and the exports of `@expo/ui/swift-ui`, so its helpers are nested.
 */
export function IosWidgetLayout(props: IosWidgetProps, environment: WidgetEnvironment): JSX.Element {
  "widget";
  const family = environment.widgetFamily;
  const isLockScreen = family.startsWith("accessory");
  // The Lock Screen derives a view's opacity from its brightness, so it always needs light text.
  const colors = props.colorsByScheme?.[isLockScreen ? "dark" : (environment.colorScheme ?? "light")];
  if (colors === undefined || props.url === undefined) {
    return <Image systemName="scalemass" modifiers={[containerBackground("clear", "widget")]} />;
  }

  const hasWeight = props.unit !== "";
  const textColor = colors.text;
  const summary = hasWeight ? [props.headline, props.unit].join(" ") : props.headline;
  const rootModifiers = [
    frame({ maxWidth: Infinity, alignment: family === "accessoryCircular" ? "center" : "leading" }),
    containerBackground(isLockScreen ? "clear" : colors.surface, "widget"),
    widgetURL(props.url),
  ];

  function renderText(
    text: string | undefined,
    style: { size: number; weight: "medium" | "bold"; color?: string; isPrivate?: boolean },
  ): JSX.Element | null {
    if (!text) return null;
    const modifiers = [
      font({ size: style.size, weight: style.weight }),
      foregroundStyle(style.color ?? textColor),
      lineLimit(1),
      minimumScaleFactor(0.5),
      privacySensitive(style.isPrivate === true),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  if (family === "accessoryInline") {
    return <Text modifiers={rootModifiers.concat(privacySensitive(hasWeight))}>{summary}</Text>;
  }
  if (family === "accessoryCircular") {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={0} modifiers={[padding({ horizontal: 6 })]}>
          {hasWeight ? null : <Image systemName="scalemass" size={16} />}
          {renderText(props.headline, { size: hasWeight ? 20 : 11, weight: "bold", isPrivate: hasWeight })}
          {renderText(props.unit, { size: 11, weight: "medium" })}
        </VStack>
      </ZStack>
    );
  }
  if (family === "accessoryRectangular") {
    return (
      <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
        {renderText(summary, { size: 20, weight: "bold", isPrivate: hasWeight })}
        {renderText(props.trend, { size: 14, weight: "medium", isPrivate: true })}
        {renderText(props.streak || props.title, { size: 14, weight: "medium" })}
      </VStack>
    );
  }

  const statusColor = props.isOnPace ? colors.success : colors.error;
  const title = (
    <HStack spacing={0}>
      {renderText(props.title, { size: 13, weight: "medium", color: colors.secondaryText })}
      <Spacer />
      {renderText(props.status, { size: 13, weight: "bold", color: statusColor, isPrivate: true })}
    </HStack>
  );
  const figure = (
    <HStack alignment="firstTextBaseline" spacing={4}>
      {hasWeight
        ? renderText(props.headline, { size: family === "systemSmall" ? 40 : 48, weight: "bold", isPrivate: true })
        : renderText(props.headline, { size: 30, weight: "bold", color: colors.accentText })}
      {renderText(props.unit, { size: 16, weight: "medium", color: colors.secondaryText })}
    </HStack>
  );
  const details = props.trend ? (
    <VStack alignment="leading" spacing={4}>
      <HStack spacing={6}>
        <Image systemName="chart.xyaxis.line" size={12} color={colors.trend} modifiers={[frame({ width: 16 })]} />
        {renderText(props.trend, { size: 14, weight: "medium", isPrivate: true })}
      </HStack>
      <HStack spacing={6}>
        <Image systemName="flame.fill" size={12} color={colors.accentText} modifiers={[frame({ width: 16 })]} />
        {renderText(props.streak, { size: 14, weight: "medium" })}
      </HStack>
    </VStack>
  ) : null;

  if (family === "systemSmall") {
    return (
      <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
        {title}
        {figure}
        <Spacer />
        {details}
      </VStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
      {title}
      <Spacer />
      <HStack alignment="lastTextBaseline">
        {figure}
        <Spacer />
        {details}
      </HStack>
      {renderText(props.forecast, { size: 13, weight: "medium", color: colors.secondaryText, isPrivate: true })}
    </VStack>
  );
}
