import type { ReactNode } from 'react';

import { useStartup } from '@/hooks/startup/useStartup';

import { RecoveryScreen } from './RecoveryScreen';
import { SplashScreen } from './SplashScreen';

/** Starts the app, and renders `children` once the stored data is read. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { status, retry } = useStartup();
  if (status === 'loading') return <SplashScreen />;
  if (status === 'failed') return <RecoveryScreen onRetry={retry} />;
  return children;
}
