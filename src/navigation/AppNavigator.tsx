import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { isClockWrong } from '../domain/edits/wrongClock';
import { AccountScreen, ResumeSignIn } from '../features/account';
import {
  BackupScreen,
  DamagedRecordsScreen,
  RestoreScreen,
} from '../features/backup';
import { DaysScreen } from '../features/days';
import { ExceptionsScreen } from '../features/exceptions';
import { ExportScreen } from '../features/export';
import { FillInScreen } from '../features/fillIn';
import {
  CorrectionScreen,
  NewReportScreen,
  ReportScreen,
} from '../features/inspection';
import { OnboardingScreen } from '../features/onboarding';
import { PlanScreen } from '../features/planner';
import { RemindersScreen } from '../features/reminders';
import { RoadsideScreen } from '../features/roadside';
import {
  ArticleScreen,
  CarrierScreen,
  DeleteDataScreen,
  EditVehicleScreen,
  OpenSourceScreen,
  PriorHoursScreen,
  ProfileScreen,
  RulesScreen,
  VehiclesScreen,
} from '../features/settings';
import {
  SignDayScreen,
  SignPriorHoursScreen,
  SignSeveralScreen,
} from '../features/signing';
import {
  CannotOpenScreen,
  OpeningScreen,
  WrongClockScreen,
} from '../features/startup';
import { GoProScreen, SubscriptionScreen } from '../features/subscription';
import {
  AddEntryScreen,
  DayDetailsScreen,
  EditEntryScreen,
  TimelineScreen,
} from '../features/timeline';
import { RecapScreen } from '../features/today';
import {
  DuePaywall,
  VoiceLinkScreen,
  VoiceShortcutsScreen,
  VoiceToasts,
} from '../features/voice';
import type { StackParams } from '../shared/constants/routes';
import { FONT, PALETTES, type Colors } from '../shared/constants/tokens';
import { useColors } from '../shared/hooks/useColors';
import { useAtRoadside, useFromNow, useLogbook } from '../store/hooks';
import { LINKING } from './linking';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

function navigationTheme(colors: Colors): Theme {
  const font = (fontFamily: string): Theme['fonts']['regular'] => ({
    fontFamily,
    fontWeight: 'normal',
  });
  return {
    dark: colors === PALETTES.dark,
    colors: {
      primary: colors.accentText,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
    fonts: {
      regular: font(FONT.regular),
      medium: font(FONT.medium),
      bold: font(FONT.semiBold),
      heavy: font(FONT.bold),
    },
  };
}

function Home(): ReactElement | null {
  const phase = useLogbook(state => state.phase);
  const atRoadside = useAtRoadside();
  switch (phase) {
    case 'opening':
      return null;
    case 'new':
      return <OnboardingScreen />;
    case 'ready':
      return atRoadside ? <RoadsideScreen /> : <Tabs />;
    default:
      return <CannotOpenScreen cause={phase} />;
  }
}

const LOGBOOK_SCREENS = (
  <>
    <Stack.Screen name="Timeline" component={TimelineScreen} />
    <Stack.Screen name="AddEntry" component={AddEntryScreen} />
    <Stack.Screen name="EditEntry" component={EditEntryScreen} />
    <Stack.Screen name="FillIn" component={FillInScreen} />
    <Stack.Screen name="DayDetails" component={DayDetailsScreen} />
    <Stack.Screen name="Days" component={DaysScreen} />
    <Stack.Screen name="Recap" component={RecapScreen} />
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="Exceptions" component={ExceptionsScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    {/* A stroke on a signature pad must not go back. */}
    <Stack.Group screenOptions={{ gestureEnabled: false }}>
      <Stack.Screen name="SignDay" component={SignDayScreen} />
      <Stack.Screen name="SignSeveral" component={SignSeveralScreen} />
      <Stack.Screen name="SignPriorHours" component={SignPriorHoursScreen} />
      <Stack.Screen name="NewReport" component={NewReportScreen} />
      <Stack.Screen name="Correction" component={CorrectionScreen} />
    </Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Carrier" component={CarrierScreen} />
    <Stack.Screen name="Rules" component={RulesScreen} />
    <Stack.Screen name="PriorHours" component={PriorHoursScreen} />
    <Stack.Screen name="Vehicles" component={VehiclesScreen} />
    <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="VoiceShortcuts" component={VoiceShortcutsScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="GoPro" component={GoProScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="DamagedRecords" component={DamagedRecordsScreen} />
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="OpenSource" component={OpenSourceScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
  </>
);

/** Mounts once storage has answered, so that a link finds the logbook loaded. */
export function AppNavigator(): ReactElement {
  const colors = useColors();
  const phase = useLogbook(state => state.phase);
  const [navigationReady, setNavigationReady] = useState(false);
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const isDriversOwn = !useAtRoadside() && phase === 'ready';
  const clockIsWrong = useFromNow(isClockWrong);
  if (clockIsWrong) {
    return <WrongClockScreen />;
  }
  if (phase === 'opening') {
    return <OpeningScreen />;
  }
  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setNavigationReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: theme.dark ? 'light' : 'dark',
        }}
      >
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen
          name="VoiceLink"
          component={VoiceLinkScreen}
          options={{
            animation: 'none',
          }}
        />
        {isDriversOwn && LOGBOOK_SCREENS}
      </Stack.Navigator>
      <VoiceToasts />
      {navigationReady && isDriversOwn && (
        <>
          <DuePaywall />
          <ResumeSignIn />
        </>
      )}
    </NavigationContainer>
  );
}
