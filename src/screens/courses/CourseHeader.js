import { memo } from "react";
import { View } from "react-native";

import { StackHeader } from "../../components";
import { useLayout } from "../../hooks/useLayout";
import { createThemedStyles } from "../../theme";
import { CourseSyncButton } from "./CourseSyncButton";
import { SegmentTabs } from "./SegmentTabs";

/** The title, the sync state and the tabs of a course. `tabProps` are the props of SegmentTabs. */
export const CourseHeader = memo(function CourseHeader({
  courseId,
  title,
  subtitle,
  hasSyncButton,
  onBack,
  ...tabProps
}) {
  const { isTablet, isLandscape } = useLayout();
  const styles = useStyles();
  const isSingleRow = isLandscape && !isTablet;

  return (
    <View style={[styles.header, isSingleRow && styles.singleRowHeader]}>
      <StackHeader
        title={title}
        subtitle={subtitle}
        hasBackButton={onBack !== undefined}
        onBack={onBack}
        style={isSingleRow && styles.singleRowTitle}
      >
        {hasSyncButton && <CourseSyncButton courseId={courseId} />}
      </StackHeader>
      <SegmentTabs {...tabProps} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  singleRowHeader: { flexDirection: "row" },
  singleRowTitle: { width: 340 },
}));
