import { View } from "react-native";

import { BrandMark, Icon, Text, Touchable } from "../../components";
import { useHasRefusedChanges } from "../../hooks/useHasRefusedChanges";
import { usePendingCount } from "../../hooks/usePendingCount";
import { useTranslation } from "../../i18n";
import { createThemedStyles, radii, spacing } from "../../theme";

const RAIL_WIDTH = 84;
const MAX_BADGE_COUNT = 999;
// Five labels share the width of a phone, so they cannot follow the largest text sizes.
const MAX_LABEL_SCALE = 1.2;
const ICON_BY_ROUTE_NAME = {
  index: "albums",
  statistics: "pie-chart",
  seating: "grid",
  sync: "sync",
  settings: "settings",
};

function Tab({ icon, title, label = title, isSelected, children, ...touchableProps }) {
  const color = isSelected ? "primary" : "textSubtle";
  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} {...touchableProps}>
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        {children}
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

/** Shows the pending count. Without pending changes, it shows that a conflict or rejection needs a decision. */
function SyncTab(tabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pendingCount = usePendingCount();
  const hasRefusedChanges = useHasRefusedChanges();
  if (pendingCount === 0 && !hasRefusedChanges) return <Tab {...tabProps} />;

  const hasPendingChanges = pendingCount > 0;
  const status = hasPendingChanges ? t("common.pendingCount", { count: pendingCount }) : t("sync.sections.refused");
  const countText = pendingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : pendingCount;
  return (
    <Tab {...tabProps} label={`${tabProps.title}, ${status}`}>
      <View style={styles.badgeAnchor}>
        <View style={[styles.badge, !hasPendingChanges && styles.refusedBadge]}>
          <Text variant="caption" color="onSolid" align="center" allowFontScaling={false} isTabular>
            {hasPendingChanges ? countText : "!"}
          </Text>
        </View>
      </View>
    </Tab>
  );
}

export function TabBar({ state, descriptors, navigation, insets, isRail }) {
  const styles = useStyles();
  const barStyle = isRail
    ? [styles.rail, { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top + spacing.lg }]
    : [styles.bottomBar, { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom }];

  return (
    <View style={barStyle}>
      {isRail && <BrandMark size={40} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.bottomTabs}>
        {state.routes.map((route, index) => {
          const RouteTab = route.name === "sync" ? SyncTab : Tab;
          return (
            <RouteTab
              key={route.key}
              icon={ICON_BY_ROUTE_NAME[route.name]}
              title={descriptors[route.key].options.title}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[styles.tab, !isRail && styles.bottomTab]}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: {
    alignItems: "center",
    gap: spacing.lg,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  railTabs: { alignSelf: "stretch", gap: spacing.md },
  bottomBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bottomTabs: { flexDirection: "row" },
  tab: { minHeight: 56, alignItems: "center", justifyContent: "center", gap: 2 },
  bottomTab: { flex: 1 },
  badgeAnchor: { position: "absolute", top: -6, left: 14, width: 48, alignItems: "flex-start", pointerEvents: "none" },
  badge: {
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.pendingSolid,
  },
  refusedBadge: { backgroundColor: colors.errorSolid },
}));
