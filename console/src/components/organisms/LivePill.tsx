import type { ReactElement } from 'react';
import type { LiveStatus } from '~/hooks/live/useLiveUpdates';
import type { StatusPillProps } from '../atoms';

import { Radio, WifiOff } from 'lucide-react';
import { use } from 'react';

import { LiveStatusContext } from '~/hooks/live/useLiveUpdates';

import { StatusPill } from '../atoms';

const PILLS: Record<LiveStatus, StatusPillProps> = {
  connecting: { tone: 'neutral', icon: Radio, label: 'Connecting' },
  connected: { tone: 'success', icon: Radio, label: 'Live' },
  disconnected: { tone: 'neutral', icon: WifiOff, label: 'Offline' },
};

export function LivePill(): ReactElement {
  return <StatusPill {...PILLS[use(LiveStatusContext)]} />;
}
