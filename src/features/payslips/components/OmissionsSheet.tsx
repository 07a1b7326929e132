import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import type { ExportOmission, ExportOmissionReason } from '@/store/api';

const FIXABLE_REASONS: ExportOmissionReason[] = ['noBankAccount', 'noUan', 'noEsiNumber', 'noLatinName'];
// Further names are plain text, so that a sheet of hundreds opens quickly.
const MAX_BUTTON_COUNT = 20;

/** Reports whether completing the member's profile puts them in the file. */
export const isFixable = (reason: ExportOmissionReason) => FIXABLE_REASONS.includes(reason);

interface OmissionsSheetProps {
  visible: boolean;
  fileTitle: string;
  omissions: ExportOmission[];
  onClose: () => void;
}

/** Lists whom a file leaves out, by reason, with those that can be fixed first. */
export function OmissionsSheet({ visible, fileTitle, omissions, onClose }: OmissionsSheetProps) {
  const { t } = useTranslation('payslips');
  const navigation = useNavigation();
  const reasons = [...new Set(omissions.map(({ reason }) => reason))].sort(
    (first, second) => Number(isFixable(second)) - Number(isFixable(first)),
  );

  function openProfile(memberId: string) {
    onClose();
    navigation.navigate('EmployeeDetail', { memberId });
  }

  return (
    <BottomSheet visible={visible} title={t('omissions.title')} subtitle={fileTitle} onClose={onClose}>
      <Stack gap="xl">
        {reasons.map((reason) => (
          <OmissionGroup
            key={reason}
            reason={reason}
            members={omissions.filter((omission) => omission.reason === reason)}
            onOpenProfile={openProfile}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}

interface OmissionGroupProps {
  reason: ExportOmissionReason;
  members: ExportOmission[];
  onOpenProfile: (memberId: string) => void;
}

function OmissionGroup({ reason, members, onOpenProfile }: OmissionGroupProps) {
  const { t } = useTranslation('payslips');
  const buttonCount = isFixable(reason) ? MAX_BUTTON_COUNT : 0;
  const otherNames = members.slice(buttonCount).map(({ name }) => name);

  return (
    <Stack gap="xs">
      <Text variant="bodyStrong" color={isFixable(reason) ? 'warning' : 'text'}>
        {`${t(`omissions.reasons.${reason}`)} (${members.length})`}
      </Text>
      {isFixable(reason) && (
        <>
          <Text variant="small" color="textSecondary">
            {t('omissions.fixHint')}
          </Text>
          <Row wrap gap="sm">
            {members.slice(0, buttonCount).map(({ memberId, name }) => (
              <Button
                key={memberId}
                variant="tonal"
                size="small"
                label={name}
                onPress={() => onOpenProfile(memberId)}
              />
            ))}
          </Row>
        </>
      )}
      {otherNames.length > 0 && <Text color="textSecondary">{otherNames.join(', ')}</Text>}
    </Stack>
  );
}
