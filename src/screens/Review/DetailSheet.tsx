import type { Draft } from '@/domain/draft';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/molecules';
import { EndSessionSheet, FormSheet, MovePhotoSheet } from '@/components/organisms';
import {
  createRequiredTextSchema,
  locationSchema,
  optionalTextSchema,
} from '@/domain/sessionSetup';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';

import { FirearmSheet } from './FirearmSheet';

const TEXT_DETAILS = {
  location: { label: 'Range location', isMultiline: false, schema: locationSchema },
  remarks: { label: 'Remarks', isMultiline: true, schema: optionalTextSchema },
  correctionReason: {
    label: 'Reason for the correction',
    isMultiline: true,
    schema: createRequiredTextSchema('Enter the reason. It becomes part of the record.'),
  },
};

type TextDetail = keyof typeof TEXT_DETAILS;

export type Detail = TextDetail | 'firearm' | 'termination' | 'photoLane';

interface Props<Name> {
  draft: Draft;
  detail: Name;
  onClose(): void;
}

function TextDetailSheet({ draft, detail, onClose }: Props<TextDetail>) {
  const { saveContent } = useDraftEditor();
  const { label, isMultiline, schema } = TEXT_DETAILS[detail];
  const form = useForm({
    defaultValues: { text: draft.content[detail] ?? '' },
    resolver: zodResolver(z.object({ text: schema })),
  });
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      onSave={({ text }) => saveContent(draft, { [detail]: text || null })}
      title={label}
    >
      <FormField
        autoFocus
        control={form.control}
        isLabelHidden
        label={label}
        multiline={isMultiline}
        name="text"
      />
    </FormSheet>
  );
}

/** The sheet that edits one detail of an open session. */
export function DetailSheet({ draft, detail, onClose }: Props<Detail>) {
  const { saveContent } = useDraftEditor();
  switch (detail) {
    case 'firearm':
      return (
        <FirearmSheet
          firearm={draft.content.firearm}
          onClose={onClose}
          onSave={(firearm) => saveContent(draft, { firearm })}
        />
      );
    case 'termination':
      return <EndSessionSheet draft={draft} onClose={onClose} />;
    case 'photoLane':
      return <MovePhotoSheet draft={draft} onClose={onClose} />;
    default:
      return <TextDetailSheet detail={detail} draft={draft} onClose={onClose} />;
  }
}
