import type { Choice } from '@/components/molecules';
import type { ScreenProps } from '@/navigation/routes';
import type { ThemePreference } from '@/store';

import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { Avatar, Button, SectionLabel, Text } from '@/components/atoms';
import { ChoiceGroup, DetailRow, ListCard, ListRow } from '@/components/molecules';
import { OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { useSignOut } from '@/hooks/settings/useSignOut';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectProfile, selectThemePreference, themePreferenceChanged } from '@/store';

import appInfo from '../../../app.json';
import { PrivacySection } from './PrivacySection';
import { StorageSection } from './StorageSection';

const THEME_CHOICES: Choice<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const { user, company } = useAppSelector(selectProfile);
  const themePreference = useAppSelector(selectThemePreference);
  const confirmSignOut = useSignOut();

  return (
    <Screen
      footer={
        <Button icon={LogOut} label="Sign out" onPress={confirmSignOut} variant="secondary" />
      }
      status={<OfflinePill />}
      title="Settings"
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          subtitle={user.email}
          title={user.displayName}
        />
        <DetailRow label="Company" value={company.name} />
        <DetailRow label="Instructor certificate" value={user.instructorCertNo || 'Not on file'} />
      </ListCard>
      <SectionLabel>Theme</SectionLabel>
      <ChoiceGroup
        choices={THEME_CHOICES}
        label="Theme"
        onChange={(preference) => dispatch(themePreferenceChanged(preference))}
        value={themePreference}
      />
      <StorageSection />
      <PrivacySection onOpenSyncStatus={() => navigation.navigate('SyncStatus')} />
      <Text align="center" color="textSecondary" variant="caption">
        {appInfo.displayName} version {appInfo.version}
      </Text>
    </Screen>
  );
}
