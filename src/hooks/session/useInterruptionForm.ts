import type { Draft } from '@/domain/draft';
import type { CaptureFailure } from '@/hooks/capture/usePhotoCapture';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { addInterruption } from '@/domain/interruptions';
import { INTERRUPTION_TYPES } from '@/domain/record';
import { optionalTextSchema } from '@/domain/sessionSetup';
import { isCaptureFailure, usePhotoCapture } from '@/hooks/capture/usePhotoCapture';
import { useLeaveConfirmation } from '@/hooks/feedback/useLeaveConfirmation';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { releaseEvidence } from '@/store';

import { useDraftEditor } from './useDraftEditor';

export const ALL_LANES = 'all';

const interruptionInputSchema = z
  .object({
    /** A session id, or `ALL_LANES`. */
    lane: z.string().min(1, 'Choose a lane, or all lanes.'),
    type: z.enum(INTERRUPTION_TYPES),
    note: optionalTextSchema,
    refire: z.boolean(),
    roundCount: z.int().positive(),
  })
  .refine(({ type, note }) => type !== 'other' || note !== '', {
    message: 'Say what happened.',
    path: ['note'],
  });

export type InterruptionInput = z.infer<typeof interruptionInputSchema>;

/** A `stringNumber` makes the interruption an alibi in that string. */
export function useInterruptionForm(drafts: Draft[], stageOrder: number, stringNumber?: number) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crypto } = useServices();
  const { saveEach } = useDraftEditor();
  const capturePhoto = usePhotoCapture();
  // The interruption happened when the screen opened, not when the note was finished.
  const [at] = useState(() => new Date().toISOString());
  const [photoHash, setPhotoHash] = useState<string | null>(null);
  const [captureFailure, setCaptureFailure] = useState<CaptureFailure | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const isSaved = useRef(false);

  const form = useForm<InterruptionInput, unknown, InterruptionInput>({
    defaultValues: {
      lane: drafts.length > 1 ? '' : ALL_LANES,
      type: 'malfunction',
      note: '',
      refire: false,
      roundCount: 1,
    },
    resolver: zodResolver(interruptionInputSchema),
  });

  const allowLeaving = useLeaveConfirmation(form.formState.isDirty || photoHash !== null, {
    title: 'Leave without logging it?',
    message: 'The note and the photo will be lost.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });

  useEffect(
    () => () => {
      if (photoHash && !isSaved.current) void dispatch(releaseEvidence(photoHash));
    },
    [dispatch, photoHash],
  );

  async function takePhoto(): Promise<void> {
    setCaptureFailure(null);
    setIsCapturing(true);
    const outcome = await capturePhoto();
    setIsCapturing(false);
    if (outcome.status === 'captured') setPhotoHash(outcome.photo.rawHash);
    else if (isCaptureFailure(outcome)) setCaptureFailure(outcome);
  }

  async function saveInterruption(input: InterruptionInput): Promise<void> {
    const { lane, type, note, roundCount } = input;
    const alibi = stringNumber === undefined ? null : { stringNumber, roundCount };
    const refire = input.refire || alibi !== null;
    isSaved.current = await saveEach(
      drafts.filter(({ content }) => lane === ALL_LANES || lane === content.id),
      (draft) =>
        addInterruption(draft, {
          id: crypto.createUuid(),
          stageOrder,
          type,
          note,
          photoHash,
          refire,
          alibi,
          at,
        }),
    );
    if (!isSaved.current) return;
    allowLeaving();
    navigation.goBack();
  }

  return {
    form,
    at,
    photoHash,
    captureFailure,
    isCapturing,
    takePhoto,
    removePhoto: () => setPhotoHash(null),
    dismissCaptureFailure: () => setCaptureFailure(null),
    submitInterruption: form.handleSubmit(saveInterruption),
  };
}
