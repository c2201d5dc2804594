import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReportListScreen, useOpenDefectCount } from '../features/inspection';
import { SettingsScreen } from '../features/settings';
import { TodayScreen } from '../features/today';
import { Glyph, type IconName } from '../shared/components/Icon';
import { TAB_BAR_HEIGHT, TYPE } from '../shared/constants/tokens';
import { themedStyles, useColors } from '../shared/hooks/useColors';
import type { TabParams } from '../shared/constants/routes';

const Tab = createBottomTabNavigator<TabParams>();

function tabIcon(
  resting: IconName,
  chosen: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ focused, color, size }) => (
    <Glyph name={focused ? chosen : resting} color={color} size={size} />
  );
}

const ICONS = {
  today: tabIcon('clock-outline', 'clock'),
  inspection: tabIcon('clipboard-check-outline', 'clipboard-check'),
  settings: tabIcon('cog-outline', 'cog'),
};

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const count = useOpenDefectCount();
  const optionsFor = (
    name: keyof typeof ICONS,
  ): BottomTabNavigationOptions => ({
    title: t(`tabs.${name}`),
    // The default label on iOS is partly English.
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarIcon: ICONS[name],
  });
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height },
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={optionsFor('today')}
      />
      <Tab.Screen
        name="Inspection"
        component={ReportListScreen}
        options={{
          ...optionsFor('inspection'),
          tabBarBadge: count || undefined,
          tabBarAccessibilityLabel: count
            ? t('inspection.tabWithBadge', { count })
            : t('tabs.inspection'),
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={optionsFor('settings')}
      />
    </Tab.Navigator>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    // Inter's descenders are clipped unless the label may overflow.
    label: { fontSize: TYPE.label, overflow: 'visible' },
    badge: { backgroundColor: colors.danger, color: colors.onAccent },
  }),
);
