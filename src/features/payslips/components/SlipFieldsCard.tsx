import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { StatTile } from '@/shared/components/StatTile';
import { Text } from '@/shared/components/Text';
import { ValueRow } from '@/shared/components/ValueRow';
import type { SlipFieldGroup } from '@/store/api';

export function SlipFieldsCard({ group }: { group: SlipFieldGroup }) {
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        {group.title}
      </Text>
      {group.fields.map((field) => (
        <ValueRow key={field.label} label={field.label} value={field.value} />
      ))}
    </Card>
  );
}

interface SlipAttendanceCardProps {
  attendance: SlipFieldGroup;
  unpaidDays: SlipFieldGroup;
}

export function SlipAttendanceCard({ attendance, unpaidDays }: SlipAttendanceCardProps) {
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        {attendance.title}
      </Text>
      <Row wrap align="stretch" gap="sm">
        {attendance.fields.map((field) => (
          <StatTile key={field.label} variant="tinted" label={field.label} value={field.value} />
        ))}
      </Row>
      {unpaidDays.fields.length > 0 && <Text variant="bodyStrong">{unpaidDays.title}</Text>}
      {unpaidDays.fields.map((field) => (
        <Stack key={field.label} gap="none">
          <Text variant="smallStrong" color="danger">
            {field.label}
          </Text>
          <Text variant="small">{field.value}</Text>
        </Stack>
      ))}
    </Card>
  );
}
