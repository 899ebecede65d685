import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import type { AuditEntry } from '~/data/services/auditEntries';

import { Group } from '@mantine/core';
import {
  Ban,
  Building2,
  CalendarCheck,
  Download,
  Eraser,
  IdCard,
  ListOrdered,
  Shield,
  UserCog,
  Users,
} from 'lucide-react';
import { Link } from 'react-router';

import { Avatar } from '~/components/atoms';
import { getCoursePath, getGuardPath, getRecordPath } from '~/navigation/paths';

import classes from './AuditEvent.module.css';
import { SENTENCE_TEMPLATES } from './sentences';

const KIND_ICONS: Partial<Record<AuditEntry['kind'], LucideIcon>> = {
  voided: Ban,
  exported: Download,
  erased: Eraser,
};

/** By the part of an action before the dot. The rest are about the team and its accounts. */
const SUBJECT_ICONS: Record<string, LucideIcon> = {
  certification: CalendarCheck,
  company: Building2,
  course: ListOrdered,
  deletion: Shield,
  guard: Users,
  license: IdCard,
  roster: Users,
};

function getIcon({ kind, action }: AuditEntry): LucideIcon {
  const [subjectType = ''] = action.split('.');
  return KIND_ICONS[kind] ?? SUBJECT_ICONS[subjectType] ?? UserCog;
}

function findSubjectPath({ action, subjectId, guardId }: AuditEntry): string | null {
  if (subjectId && action.startsWith('session.')) return getRecordPath(subjectId);
  if (subjectId && action.startsWith('course.')) return getCoursePath(subjectId);
  return guardId && getGuardPath(guardId);
}

function Subject({ entry }: { entry: AuditEntry }): ReactElement {
  const path = findSubjectPath(entry);
  return path ? <Link to={path}>{entry.subjectName}</Link> : <b>{entry.subjectName}</b>;
}

/** An audit entry as a sentence, above its details. */
export function AuditEvent({ entry }: { entry: AuditEntry }): ReactElement {
  const [textBefore, textAfter] = SENTENCE_TEMPLATES[entry.action].split('{}');
  return (
    <Group gap="sm" wrap="nowrap" align="start">
      <Avatar icon={getIcon(entry)} size={36} />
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
