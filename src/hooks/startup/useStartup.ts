import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/platform/ServicesContext';
import { handleConnectivityChange, handleForeground, selectStartupStatus, startApp } from '@/store';

import { useAppDispatch, useAppSelector } from '../store';

/** Loads the stored data, then forwards reconnects and returns to the foreground to sync. */
export function useStartup(): {
  status: ReturnType<typeof selectStartupStatus>;
  retry: () => void;
} {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const status = useAppSelector(selectStartupStatus);

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    const unsubscribe = network.subscribe((isConnected) =>
      dispatch(handleConnectivityChange(isConnected)),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(handleForeground());
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [dispatch, network]);

  return { status, retry: () => void dispatch(startApp()) };
}
