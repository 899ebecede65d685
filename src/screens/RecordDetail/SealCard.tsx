import type { Verification } from '@/domain/verification';

import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { spacing } from '@/assets/theme';
import { Card, Icon, Row, Text } from '@/components/atoms';
import { HashText } from '@/components/molecules';
import { formatCount } from '@/domain/formatting';

const HEADINGS = {
  unchecked: { label: 'Sealed', icon: Lock, color: 'primary' },
  intact: { label: 'Intact', icon: ShieldCheck, color: 'success' },
  modified: { label: 'Modified', icon: ShieldAlert, color: 'error' },
} as const;

function describeDifference(verification: Extract<Verification, { status: 'modified' }>): string {
  return verification.difference === 'record'
    ? 'The record on this phone no longer matches its seal.'
    : `Changed or missing on this phone: ${verification.files.map((file) => file.label).join(', ')}.`;
}

interface Props {
  sealHash: string;
  /** Null until Verify is pressed. */
  verification: Verification | null;
}

export function SealCard({ sealHash, verification }: Props) {
  const { label, icon, color } = HEADINGS[verification?.status ?? 'unchecked'];
  return (
    <Card aria-live="polite" style={{ gap: spacing.small }}>
      <Row gap={spacing.small} justify="space-between" wrap>
        <Row gap={spacing.small}>
          <Icon color={color} icon={icon} />
          <Text color={color} variant="bodyStrong">
            {label}
          </Text>
        </Row>
        <Text color="textSecondary" variant="caption">
          {verification?.status === 'intact'
            ? `${formatCount(verification.fileCount, 'file')} checked`
            : 'SHA-256'}
        </Text>
      </Row>
      {verification?.status === 'modified' && (
        <Text color="error">{describeDifference(verification)}</Text>
      )}
      <HashText hash={sealHash} />
    </Card>
  );
}
