import { memo } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { IconButton } from "../../../components";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from "../../../theme";
import { FrontMarker } from "../FrontMarker";
import { FRONT_BAR_HEIGHT } from "../roomLayout";
import { DropTarget, LiftedTile } from "./DragFeedback";

const SCROLL_PROPS = { bounces: false, overScrollMode: "never", persistentScrollbar: true };

const FrontBar = memo(function FrontBar({ layout, canZoom, toggleFlip, toggleZoom }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frontBar}>
      <IconButton
        icon="swap-vertical-outline"
        size={20}
        color="textSecondary"
        label={t(layout.isFlipped ? "seating.room.classView" : "seating.room.teacherView")}
        onPress={toggleFlip}
      />
      <FrontMarker />
      <View style={styles.zoomSlot}>
        {canZoom && (
          <IconButton
            icon={layout.isOverview ? "expand-outline" : "contract-outline"}
            size={20}
            color="textSecondary"
            label={t(layout.isOverview ? "seating.room.zoomIn" : "seating.room.zoomOut")}
            onPress={toggleZoom}
          />
        )}
      </View>
    </View>
  );
});

/** The scrolling room around the seats in `children`. geometry comes from useRoomLayout, drag from useSeatDrag. */
export function RoomView({ geometry, drag, students, children }) {
  const styles = useStyles();
  const { layout, canZoom, toggleFlip, toggleZoom, isMeasured, onViewportLayout } = geometry;
  const { viewportRef, targetIndex, touch, tileCenter, viewportOrigin } = drag;
  return (
    <View style={[styles.room, layout.isFlipped && styles.flipped]}>
      <FrontBar layout={layout} canZoom={canZoom} toggleFlip={toggleFlip} toggleZoom={toggleZoom} />
      <View
        ref={viewportRef}
        testID="room-viewport"
        onLayout={onViewportLayout}
        style={[styles.viewport, !isMeasured && styles.unmeasured]}
      >
        <Animated.ScrollView {...drag.verticalScrollProps} {...SCROLL_PROPS}>
          <Animated.ScrollView {...drag.horizontalScrollProps} horizontal {...SCROLL_PROPS}>
            <View style={{ width: layout.contentWidth, height: layout.contentHeight }}>
              {children}
              <DropTarget layout={layout} targetIndex={targetIndex} />
            </View>
          </Animated.ScrollView>
        </Animated.ScrollView>
        <LiftedTile
          students={students}
          dragStore={drag.source.dragStore}
          layout={layout}
          touch={touch}
          tileCenter={tileCenter}
          viewportOrigin={viewportOrigin}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The z-index keeps the lifted tile above the panel.
  room: { flex: 1, zIndex: 1, backgroundColor: colors.page },
  flipped: { flexDirection: "column-reverse" },
  frontBar: {
    height: FRONT_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.sm,
  },
  zoomSlot: { width: MIN_TOUCH_SIZE },
  viewport: { flex: 1 },
  unmeasured: { opacity: 0 },
}));
