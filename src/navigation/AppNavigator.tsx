import type { RouteParams } from './routes';

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppSelector } from '@/hooks/store';
import { useColors } from '@/hooks/theme/useColors';
import { ForgotPasswordScreen } from '@/screens/ForgotPassword/ForgotPasswordScreen';
import { GuardChangeScreen } from '@/screens/GuardPicker/GuardChangeScreen';
import { GuardPickerScreen } from '@/screens/GuardPicker/GuardPickerScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { ImageViewerScreen } from '@/screens/ImageViewer/ImageViewerScreen';
import { InterruptionLogScreen } from '@/screens/InterruptionLog/InterruptionLogScreen';
import { LinePhotosScreen } from '@/screens/LinePhotos/LinePhotosScreen';
import { LineSummaryScreen } from '@/screens/LineSummary/LineSummaryScreen';
import { RecordDetailScreen } from '@/screens/RecordDetail/RecordDetailScreen';
import { RecordListScreen } from '@/screens/RecordList/RecordListScreen';
import { RequalificationScreen } from '@/screens/Requalification/RequalificationScreen';
import { ReviewScreen } from '@/screens/Review/ReviewScreen';
import { SessionSetupScreen } from '@/screens/SessionSetup/SessionSetupScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SignaturesScreen } from '@/screens/Signatures/SignaturesScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { StageRunnerScreen } from '@/screens/StageRunner/StageRunnerScreen';
import { SyncStatusScreen } from '@/screens/SyncStatus/SyncStatusScreen';
import { TargetScoringScreen } from '@/screens/TargetScoring/TargetScoringScreen';
import { selectIsSignedIn } from '@/store';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  const colors = useColors();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer documentTitle={{ enabled: false }} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <Stack.Group>
            <Stack.Screen component={HomeScreen} name="Home" />
            <Stack.Screen component={GuardPickerScreen} name="GuardPicker" />
            <Stack.Screen component={GuardChangeScreen} name="GuardChange" />
            <Stack.Screen component={SessionSetupScreen} name="SessionSetup" />
            <Stack.Screen component={StageRunnerScreen} name="StageRunner" />
            <Stack.Screen
              component={TargetScoringScreen}
              name="TargetScoring"
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen component={InterruptionLogScreen} name="InterruptionLog" />
            <Stack.Screen component={LinePhotosScreen} name="LinePhotos" />
            <Stack.Screen component={LineSummaryScreen} name="LineSummary" />
            <Stack.Screen
              component={SignaturesScreen}
              name="Signatures"
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen component={ReviewScreen} name="Review" />
            <Stack.Screen component={RecordDetailScreen} name="RecordDetail" />
            <Stack.Screen
              component={ImageViewerScreen}
              name="ImageViewer"
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen component={SyncStatusScreen} name="SyncStatus" />
            <Stack.Screen component={SettingsScreen} name="Settings" />
            <Stack.Screen component={RecordListScreen} name="RecordList" />
            <Stack.Screen component={RequalificationScreen} name="Requalification" />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen component={SignInScreen} name="SignIn" />
            <Stack.Screen component={ForgotPasswordScreen} name="ForgotPassword" />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
