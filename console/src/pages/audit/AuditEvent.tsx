import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import type { AuditEntry } from '~/data/services/auditEntries';

import { Group } from '@mantine/core';
import { Ban, Download, Eraser, Pencil } from 'lucide-react';
import { Link } from 'react-router';

import { Avatar } from '~/components/atoms';

import classes from './AuditEvent.module.css';
import { SENTENCE_TEMPLATES } from './sentences';

export const KINDS: Record<AuditEntry['kind'], { label: string; icon: LucideIcon }> = {
  changed: { label: 'Changes', icon: Pencil },
  voided: { label: 'Voided records', icon: Ban },
  exported: { label: 'Exports', icon: Download },
  erased: { label: 'Erasures', icon: Eraser },
};

function findSubjectPath({ action, subjectId, guardId }: AuditEntry): string | null {
  if (subjectId && action.startsWith('session.')) return `/records/${subjectId}`;
  if (subjectId && action.startsWith('course.')) return `/courses/${subjectId}`;
  return guardId && `/guards/${guardId}`;
}

function Subject({ entry }: { entry: AuditEntry }): ReactElement {
  const path = findSubjectPath(entry);
  return path ? <Link to={path}>{entry.subjectName}</Link> : <b>{entry.subjectName}</b>;
}

/** An audit entry as a sentence, above its details. */
export function AuditEvent({ entry }: { entry: AuditEntry }): ReactElement {
  const [textBefore, textAfter] = SENTENCE_TEMPLATES[entry.action].split('{}');
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar icon={KINDS[entry.kind].icon} size={36} />
      <div className={classes.event}>
        <p>
          <b>{entry.actorName}</b> {textBefore}
          {textAfter !== undefined && <Subject entry={entry} />}
          {textAfter}
        </p>
        <ul>
          {entry.details.map(({ label, text }) => (
            <li key={label}>
              {label}: {text}
            </li>
          ))}
        </ul>
      </div>
    </Group>
  );
}
