import type { Profile } from '@/domain/roster';
import type { RootState } from '../rootReducer';
import type { ThemePreference } from '../slices/settings';
import type { StartupStatus } from '../slices/startup';

export function selectStartupStatus(state: RootState): StartupStatus {
  return state.startup.status;
}

export function selectIsSignedIn({ account, connection }: RootState): boolean {
  return account.profile !== null && connection.refusalCode === null && !connection.isSigningIn;
}

/** The profile stays cached after a refused refresh, until another instructor signs in. */
export function selectCachedProfile(state: RootState): Profile | null {
  return state.account.profile;
}

/** For screens that are mounted only while an instructor is signed in. */
export function selectProfile(state: RootState): Profile {
  if (!state.account.profile) throw new Error('selectProfile requires a signed-in instructor.');
  return state.account.profile;
}

export function selectRefusalCode(state: RootState): string | null {
  return state.connection.refusalCode;
}

export function selectIsOnline(state: RootState): boolean {
  return state.connection.isOnline;
}

export function selectThemePreference(state: RootState): ThemePreference {
  return state.settings.themePreference;
}

export function selectDeletionRequestSentAt(state: RootState): string | null {
  return state.account.deletionRequestSentAt;
}
