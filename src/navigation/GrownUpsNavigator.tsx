import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { SkillDetailScreen } from '../screens/dashboard/SkillDetailScreen';
import { SkillListScreen } from '../screens/dashboard/SkillListScreen';
import { ParentGate } from '../screens/gate/ParentGate';
import { AddExplorerScreen } from '../screens/profiles/AddExplorerScreen';
import { EditExplorerScreen } from '../screens/profiles/EditExplorerScreen';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import type { GrownUpsParams, RootScreenProps } from '../screens/routes';
import { ArticleScreen } from '../screens/settings/ArticleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator<GrownUpsParams>();

/** These routes exist only inside the open gate, so no navigation action can bypass it. */
export default function GrownUpsNavigator({ navigation, route }: RootScreenProps<'GrownUps'>): ReactNode {
  return (
    <ParentGate onBack={navigation.goBack}>
      <Stack.Navigator
        initialRouteName={route.params?.destination ?? 'Dashboard'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="SkillList" component={SkillListScreen} />
        <Stack.Screen name="SkillDetail" component={SkillDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Profiles" component={ProfilesScreen} />
        <Stack.Screen name="AddExplorer" component={AddExplorerScreen} />
        <Stack.Screen name="EditExplorer" component={EditExplorerScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Privacy" component={ArticleScreen} />
        <Stack.Screen name="Credits" component={ArticleScreen} />
      </Stack.Navigator>
    </ParentGate>
  );
}
