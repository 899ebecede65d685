import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/platform/ServicesContext';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { rangeAids } = useServices();
  useFocusEffect(
    useCallback(() => {
      rangeAids.setKeepAwake(true);
      return () => rangeAids.setKeepAwake(false);
    }, [rangeAids]),
  );
}
