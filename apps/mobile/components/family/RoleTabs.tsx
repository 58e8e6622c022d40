import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '@/components/FloatingTabBar';

type Tab = { name: string; title: string; icon: LucideIcon; badge?: number };

export function RoleTabs({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      {tabs.map(({ name, title, icon: Icon, badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: badge,
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
