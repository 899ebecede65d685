import type { Draft } from '@/domain/draft';
import type { UnloggedInterruption } from '@/domain/interruptionInput';
import type { CaptureFailure } from '@/hooks/capture/usePhotoCapture';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { interruptionFieldsSchema } from '@/domain/interruptionInput';
import { addInterruption } from '@/domain/interruptions';
import { optionalTextSchema } from '@/domain/sessionSetup';
import { isCaptureFailure, usePhotoCapture } from '@/hooks/capture/usePhotoCapture';
import { useLeaveConfirmation } from '@/hooks/feedback/useLeaveConfirmation';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { releaseEvidence } from '@/store';

import { useDraftEditor } from './useDraftEditor';

export const ALL_LANES = 'all';

const interruptionInputSchema = interruptionFieldsSchema
  .extend({ lane: z.string().min(1, 'Choose a lane, or all lanes.'), note: optionalTextSchema })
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
  const [restored] = useState(drafts[0]?.unloggedInterruption);
  // The interruption happened when the screen opened, not when the note was finished.
  const [at] = useState(() => restored?.at ?? new Date().toISOString());
  const [photoHash, setPhotoHash] = useState<string | null>(null);
  const [captureFailure, setCaptureFailure] = useState<CaptureFailure | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const isSaved = useRef(false);

  const form = useForm<InterruptionInput, unknown, InterruptionInput>({
    defaultValues: restored?.input ?? {
      lane: drafts.length > 1 ? '' : ALL_LANES,
      type: 'malfunction',
      note: '',
      refire: false,
      roundCount: 1,
    },
    resolver: zodResolver(interruptionInputSchema),
  });

  const hasInput = form.formState.isDirty || photoHash !== null || Boolean(restored);
  const allowLeaving = useLeaveConfirmation(hasInput, {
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

  const storeUnlogged = (unloggedInterruption: UnloggedInterruption | null): Promise<boolean> =>
    saveEach(drafts, (draft) => ({ ...draft, unloggedInterruption }));

  // Once the form holds the restored input, the stored copy must not reopen it.
  const clearRestored = useEffectEvent(() => {
    if (restored) void storeUnlogged(null);
  });
  useEffect(() => clearRestored(), []);

  async function takePhoto(): Promise<void> {
    setCaptureFailure(null);
    setIsCapturing(true);
    const sessionIds = drafts.map(({ content }) => content.id);
    await storeUnlogged({ sessionIds, stageOrder, stringNumber, at, input: form.getValues() });
    const outcome = await capturePhoto();
    await storeUnlogged(null);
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
