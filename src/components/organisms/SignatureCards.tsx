import type { SessionContent } from '@/domain/record';

import { StyleSheet, useWindowDimensions } from 'react-native';

import { evidenceColors, spacing } from '@/assets/theme';
import { Card, Column, Row, Text } from '@/components/atoms';
import { formatTime, SIGNER_LABELS } from '@/domain/formatting';
import { findSignature } from '@/domain/signing';

import { EvidenceImage } from './EvidenceImage';

const MIN_CARD_WIDTH = 146;
const SIGNERS = ['guard', 'trainer'] as const;

/** The collected signatures. A guard who did not sign a terminated session is shown as such. */
export function SignatureCards({ session }: { session: SessionContent }) {
  const { fontScale } = useWindowDimensions();
  const cardStyle = [styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }];
  return (
    <Row align="stretch" wrap>
      {SIGNERS.map((signer) => {
        const signature = findSignature(session, signer);
        if (!signature) {
          return signer === 'guard' && session.termination ? (
            <Card key={signer} style={[cardStyle, styles.unsigned]}>
              <Text align="center" color="textSecondary" variant="caption">
                The guard did not sign
              </Text>
            </Card>
          ) : null;
        }
        return (
          <Card key={signer} style={cardStyle}>
            <EvidenceImage
              hash={signature.pngHash}
              label={`${SIGNER_LABELS[signer]} signature`}
              resizeMode="contain"
              style={styles.signature}
            />
            <Column gap={0}>
              <Text variant="label">{signature.name}</Text>
              <Text color="textSecondary" variant="caption">
                {`${SIGNER_LABELS[signer]} · ${formatTime(signature.signedAt, session.timeZone)}`}
              </Text>
            </Column>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.small, padding: spacing.gap },
  unsigned: { justifyContent: 'center' },
  signature: { backgroundColor: evidenceColors.paper, borderRadius: spacing.small, height: 72 },
});
