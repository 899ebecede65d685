import type { View } from 'react-native';
import type { PendingPhoto } from '@/domain/pendingPhoto';

import { useState } from 'react';

import { UserFacingError } from '@/data/errors';
import { applyTimeout } from '@/data/timeout';
import { getAnnotatedImageSize } from '@/domain/annotatedImage';
import { isRenderComplete, THUMBNAIL_SIDE_PX } from '@/domain/renderCheck';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { getEvidencePath, importEvidence } from '@/store';

const PHOTO_LOAD_TIMEOUT_MS = 20_000;

/** While it is set, the screen mounts the off-screen view and reports when its photo has loaded. */
export interface RenderRequest {
  onReady(view: View): void;
  onError(error: Error): void;
}

interface AnnotatedRender {
  request: RenderRequest | null;
  /** Resolves to the hash of the stored image. The caller saves it in a draft or releases it. */
  renderAnnotatedImage(): Promise<string>;
}

function waitForFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useAnnotatedRender(photo: PendingPhoto): AnnotatedRender {
  const { crypto, files, imaging } = useServices();
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<RenderRequest | null>(null);
  const { width, height, photoHeight } = getAnnotatedImageSize(photo);

  async function captureView(): Promise<string> {
    try {
      const view = await applyTimeout(
        new Promise<View>((onReady, onError) => setRequest({ onReady, onError })),
        PHOTO_LOAD_TIMEOUT_MS,
      );
      // The load event can precede the frame that draws the photo.
      await waitForFrame();
      return await imaging.captureView(view, { format: 'jpg', widthPx: width, heightPx: height });
    } finally {
      setRequest(null);
    }
  }

  async function renderAnnotatedImage(): Promise<string> {
    const rawPath = dispatch(getEvidencePath(photo.rawHash));
    // Beside the evidence, where start-up and sign-out remove it if the app is killed meanwhile.
    const renderPath = dispatch(getEvidencePath(crypto.createUuid()));
    try {
      await files.importFile(await captureView(), renderPath);
      const [rawThumbnail, renderThumbnail] = await Promise.all([
        imaging.resizeImage(rawPath, THUMBNAIL_SIDE_PX),
        imaging.resizeImage(renderPath, THUMBNAIL_SIDE_PX),
      ]);
      if (!isRenderComplete(rawThumbnail, renderThumbnail, photoHeight / height)) {
        throw new UserFacingError('The scored image came out blank. Save again.');
      }
      return await dispatch(importEvidence(files.getUri(renderPath)));
    } finally {
      await files.removePath(renderPath);
    }
  }

  return { request, renderAnnotatedImage };
}
