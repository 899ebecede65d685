import type { ComponentProps } from 'react';
import type { Draft } from '@/domain/draft';
import type { SessionStep } from '@/domain/sessionProgress';

import Camera from 'lucide-react-native/icons/camera';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Pill } from '@/components/atoms';
import { getNextStep } from '@/domain/sessionProgress';

const PILLS: Record<SessionStep, ComponentProps<typeof Pill>> = {
  photo: { icon: Camera, label: 'Needs photo', tone: 'warning' },
  score: { icon: Crosshair, label: 'Needs score', tone: 'warning' },
  details: { icon: TriangleAlert, label: 'Needs details', tone: 'warning' },
  signatures: { icon: PenLine, label: 'To sign' },
  seal: { icon: Lock, label: 'To seal' },
};

export function SessionStepPill({ draft }: { draft: Draft }) {
  return <Pill {...PILLS[getNextStep(draft)]} />;
}
