import { memo, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Text, Touchable } from "../../components";
import { useViewSize } from "../../hooks/useViewSize";
import { useTranslation } from "../../i18n";
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from "../../theme";

/** A row of tabs that scrolls to keep the selected one in its middle. */
export const SegmentTabs = memo(function SegmentTabs({ segments, selectedSegment, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [viewportSize, handleViewportLayout] = useViewSize();
  const [tabCenters, setTabCenters] = useState({});
  const selectedCenter = tabCenters[selectedSegment];

  useEffect(() => {
    if (!viewportSize || !selectedCenter) return;
    const x = Math.max(selectedCenter - viewportSize.width / 2, 0);
    scrollViewRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, viewportSize, isMotionReduced]);

  function storeTabCenter(segment, { x, width }) {
    setTabCenters((centers) => ({ ...centers, [segment]: x + width / 2 }));
  }

  function renderTab(segment) {
    const isSelected = segment === selectedSegment;
    return (
      <Touchable
        key={segment}
        role="tab"
        aria-selected={isSelected}
        onPress={() => !isSelected && onSelect(segment)}
        onLayout={(event) => storeTabCenter(segment, event.nativeEvent.layout)}
        style={styles.tab}
      >
        <Text
          color={isSelected ? "primary" : "textSubtle"}
          weight={isSelected ? "semibold" : "medium"}
          maxFontSizeMultiplier={1.5}
        >
          {t(`courses.segments.${segment}`)}
        </Text>
        {isSelected && <View style={styles.indicator} />}
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
    >
      <View role="tablist" style={styles.tabs}>
        {segments.map(renderTab)}
      </View>
    </ScrollView>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: "row", paddingHorizontal: spacing.xs },
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: spacing.md },
  indicator: {
    position: "absolute",
    right: spacing.md,
    bottom: 0,
    left: spacing.md,
    height: 2,
    backgroundColor: colors.primary,
  },
}));
