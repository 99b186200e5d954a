import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONTS, HasTabBarContext, Icon, useColors } from '../../ui';
import { useUnreadMessageCount } from '../chat/useUnreadMessageCount';
import { useUnconfirmedResults } from '../disputes/reviewQueries';

const TAB_BAR_HEIGHT = 58;

export function TabsLayout(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unreadMessageCount = useUnreadMessageCount();
  const unconfirmedResultCount = useUnconfirmedResults().length;
  const tabs = [
    { name: 'index', title: t`Home`, icon: House, badgeCount: unconfirmedResultCount },
    { name: 'stats', title: t`Stats`, icon: ChartLine },
    { name: 'rankings', title: t`Rankings`, icon: Trophy },
    { name: 'discover', title: t`Discover`, icon: Compass },
    { name: 'chats', title: t`Chats`, icon: MessageCircle, badgeCount: unreadMessageCount },
  ];

  return (
    <HasTabBarContext value>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: FONTS.strong, fontSize: 11, lineHeight: 14, maxWidth: 64 },
          tabBarBadgeStyle: {
            end: -8,
            fontFamily: FONTS.strong,
            fontSize: 11,
            color: colors.onSide,
            backgroundColor: colors.sideB,
          },
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            paddingTop: 2,
            backgroundColor: colors.surface,
            borderTopColor: colors.border,
          },
        }}
      >
        {tabs.map(({ name, title, icon, badgeCount = 0 }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              // The default label on iOS is in English.
              tabBarAccessibilityLabel: badgeCount === 0 ? title : `${title}, ${badgeCount}`,
              tabBarBadge: badgeCount === 0 ? undefined : badgeCount,
              tabBarIcon: ({ focused }) => <Icon source={icon} color={focused ? 'primary' : 'textMuted'} size={24} />,
            }}
          />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
