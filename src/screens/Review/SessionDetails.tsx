import type { Draft } from '@/domain/draft';
import type { Navigation } from '@/navigation/routes';
import type { Detail } from './DetailSheet';

import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import User from 'lucide-react-native/icons/user';

import { SectionLabel } from '@/components/atoms';
import { ActionRow, ExpiredLicenseNotice, ListCard } from '@/components/molecules';
import { formatFirearm } from '@/domain/formatting';
import { isLicenseExpired } from '@/domain/requalification';
import { computeQualifiedOn } from '@/domain/seal';
import { getRunnerParams } from '@/navigation/sessionRoutes';

interface Props {
  draft: Draft;
  onEditDetail(detail: Detail): void;
}

export function SessionDetails({ draft, onEditDetail }: Props) {
  const { content } = draft;
  const navigation = useNavigation<Navigation>();
  const { id: sessionId, guard, firearm, course } = content;
  return (
    <>
      <SectionLabel>Details</SectionLabel>
      {guard.licenseExpiry &&
        isLicenseExpired(guard.licenseExpiry, computeQualifiedOn(content)) && (
          <ExpiredLicenseNotice
            expiresOn={guard.licenseExpiry}
            guardName={guard.fullName}
            state={guard.licenseState}
          />
        )}
      <ListCard>
        <ActionRow
          icon={User}
          onPress={() => navigation.navigate('GuardChange', { sessionId })}
          subtitle={`${guard.fullName} · No. ${guard.employeeNo}`}
          title="Guard"
        />
        <ActionRow
          icon={Crosshair}
          onPress={() => onEditDetail('firearm')}
          subtitle={`${formatFirearm(firearm)} · ${firearm.serial || 'no serial'}`}
          title="Firearm"
        />
        <ActionRow
          icon={MapPin}
          onPress={() => onEditDetail('location')}
          subtitle={content.location}
          title="Location"
        />
        <ActionRow
          icon={NotebookPen}
          onPress={() => onEditDetail('remarks')}
          subtitle={content.remarks ?? 'None'}
          title="Remarks"
        />
        <ActionRow
          icon={ListOrdered}
          onPress={() => navigation.popTo('StageRunner', getRunnerParams(draft))}
          subtitle={course.name}
          title="Stages"
        />
      </ListCard>
    </>
  );
}
