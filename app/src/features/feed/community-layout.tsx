import { Tabs } from 'expo-router/js-tabs';

/** Tabs keep each screen's place. `CommunityTabs` stands in for their bar. */
export const CommunityLayout = () => (
  <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => null}>
    <Tabs.Screen name="index" />
    <Tabs.Screen name="leaderboard" />
    <Tabs.Screen name="members" />
  </Tabs>
);
