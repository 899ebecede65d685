import type { ImageSize } from 'react-native';

import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Column } from '@/components/atoms';
import { ErrorState } from '@/components/molecules';
import { DownloadErrorState, ZoomableView } from '@/components/organisms';
import { useEvidenceUri } from '@/hooks/evidence/useEvidenceUri';
import { useColors } from '@/hooks/theme/useColors';
import { useViewport } from '@/hooks/ui/useViewport';

interface ImageProps {
  uri: string;
  label: string;
}

function LoadingImage() {
  return (
    <Column fill justify="center">
      <ActivityIndicator aria-label="Loading" color={useColors().primary} size="large" />
    </Column>
  );
}

function SizedImage({ size, ...props }: ImageProps & { size: ImageSize }) {
  return <ZoomableView buttonEdge="top" controller={useViewport(size)} {...props} />;
}

function StoredImage(props: ImageProps) {
  const [size, setSize] = useState<ImageSize | 'unknown' | 'unreadable'>('unknown');

  useEffect(() => {
    if (size !== 'unknown') return;
    Image.getSize(
      props.uri,
      (width, height) => setSize({ width, height }),
      () => setSize('unreadable'),
    );
  }, [props.uri, size]);

  if (size === 'unknown') return <LoadingImage />;
  if (size === 'unreadable') {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState
          message="Verify the record to check its files."
          onRetry={() => setSize('unknown')}
          title="This image can’t be read"
        />
      </ScrollView>
    );
  }
  return <SizedImage size={size} {...props} />;
}

export function ZoomableEvidence({ hash, label }: { hash: string; label: string }) {
  const evidence = useEvidenceUri(hash);
  if (evidence.status === 'loading') return <LoadingImage />;
  if (evidence.status === 'unavailable') {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <DownloadErrorState onRetry={evidence.retry} title="This image isn’t on this phone yet" />
      </ScrollView>
    );
  }
  return <StoredImage label={label} uri={evidence.uri} />;
}

const styles = StyleSheet.create({
  error: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
