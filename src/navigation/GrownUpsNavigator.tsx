import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ParentGate } from '../screens/gate/ParentGate';
import type { GrownUpsParams, RootScreenProps } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator<GrownUpsParams>();

/** These routes exist only inside the open gate, so no navigation action can bypass it. */
export default function GrownUpsNavigator({ navigation, route }: RootScreenProps<'GrownUps'>): ReactNode {
  return (
    <ParentGate onBack={navigation.goBack}>
      <Stack.Navigator
        initialRouteName={route.params?.destination ?? 'Settings'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
      </Stack.Navigator>
    </ParentGate>
  );
}
