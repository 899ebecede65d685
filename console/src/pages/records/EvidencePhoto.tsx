import type { ReactElement } from 'react';

import { ActionIcon, Modal, Switch, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Maximize2 } from 'lucide-react';

import { EvidenceImage } from './EvidenceImage';
import classes from './records.module.css';

interface EvidencePhotoProps {
  hash: string;
  /** Names the photo in full, such as "Stage 2 raw photo". */
  title: string;
  caption: string;
  /** Reserves the space until the photo has loaded. */
  aspectRatio: number;
}

/** A photo with a button that opens its original file. */
export function EvidencePhoto({
  hash,
  title,
  caption,
  aspectRatio,
}: EvidencePhotoProps): ReactElement {
  const [isViewerOpen, viewer] = useDisclosure();
  const [isActualSize, actualSize] = useDisclosure();
  return (
    <figure className={classes.figure}>
      <EvidenceImage
        hash={hash}
        size="large"
        alt={title}
        className={classes.photo}
        style={{ aspectRatio: `auto ${aspectRatio}` }}
      />
      <figcaption>
        <Text size="xs" fw={600} c="dimmed">
          {caption}
        </Text>
        <ActionIcon aria-label={`Enlarge ${title}`} onClick={viewer.open}>
          <Maximize2 size={16} />
        </ActionIcon>
      </figcaption>
      <Modal opened={isViewerOpen} onClose={viewer.close} title={title} size="64rem">
        <Switch label="Actual size" checked={isActualSize} onChange={actualSize.toggle} mb="sm" />
        <div className={classes.viewer} tabIndex={0} role="group" aria-label={title}>
          <EvidenceImage
            hash={hash}
            size="original"
            alt={`${title}, original file`}
            className={isActualSize ? classes.actualSizePhoto : classes.fittedPhoto}
          />
        </div>
      </Modal>
    </figure>
  );
}
