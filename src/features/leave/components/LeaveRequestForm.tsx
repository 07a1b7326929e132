import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/features/employees/components/MemberPicker';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { QueryState } from '@/shared/components/QueryState';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { showToast } from '@/shared/components/toast';
import { getToday } from '@/shared/format/date';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useField } from '@/shared/forms/useField';
import {
  useCreateLeaveRequestMutation,
  useListLeaveBalancesQuery,
  usePreviewLeaveRequestQuery,
} from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

import { createRequestSchema, MAX_REASON_LENGTH, type RequestValues } from '../schemas';
import { DayCountNotice } from './DayCountNotice';
import { LeaveDateFields } from './LeaveDateFields';
import { LeaveTypeTiles } from './LeaveTypeTiles';

interface LeaveRequestFormProps {
  /** The caller's id to apply; another id, or an empty one, to record leave as a manager. */
  initialMemberId: string;
  initialDate?: string;
}

export function LeaveRequestForm({ initialMemberId, initialDate = getToday() }: LeaveRequestFormProps) {
  const { t } = useTranslation('leave');
  const navigation = useNavigation();
  const callerId = useCurrentMember().id;
  const isRecording = initialMemberId !== callerId;
  const [createRequest] = useCreateLeaveRequestMutation();
  const schema = createRequestSchema(t);

  const form = useAppForm({
    schema,
    defaultValues: {
      memberId: initialMemberId,
      typeId: '',
      from: initialDate,
      to: initialDate,
      halfDay: false,
      reason: '',
    },
    onSubmit: async (values) => {
      await createRequest({ leaveRequestInput: values }).unwrap();
      showToast(t(isRecording ? 'request.recorded' : 'request.sent'));
      navigation.goBack();
    },
  });
  const memberField = useField<string, RequestValues, RequestValues>(form.control, 'memberId');
  const typeField = useField<string, RequestValues, RequestValues>(form.control, 'typeId');
  const [from, to, halfDay] = useWatch({ control: form.control, name: ['from', 'to', 'halfDay'] });

  const memberId = memberField.value;
  const balances = useListLeaveBalancesQuery(memberId ? { memberId } : skipToken);
  const selectedType = balances.currentData?.items.find(({ typeId }) => typeId === typeField.value);
  const { data: draft } = schema.safeParse({
    memberId,
    typeId: typeField.value,
    from,
    to,
    halfDay,
    reason: '',
  });
  const preview = usePreviewLeaveRequestQuery(
    draft ? { memberId, typeId: draft.typeId, from, to: draft.to, halfDay } : skipToken,
  );

  const firstTypeId = balances.currentData?.items[0]?.typeId;
  const { resetField } = form;
  useEffect(() => {
    if (firstTypeId) resetField('typeId', { defaultValue: firstTypeId });
  }, [firstTypeId, resetField]);

  return (
    <FormScreen
      form={form}
      title={t(isRecording ? 'recordLeave' : 'applyForLeave')}
      submitLabel={t(isRecording ? 'recordLeave' : 'request.send')}
      submitDisabled={preview.currentData?.refusal !== undefined}
    >
      {isRecording && (
        <FormSection>
          <MemberPicker
            label={t('request.member')}
            hint={t('request.recordNote')}
            value={memberId}
            excludedId={callerId}
            error={memberField.error}
            onChange={({ id }) => memberField.onChange(id)}
          />
        </FormSection>
      )}
      {memberId !== '' && (
        <QueryState query={balances} skeleton={<CardSkeleton />}>
          {({ items }) => (
            <FormSection>
              <FieldFrame label={t('request.type')} error={typeField.error}>
                <LeaveTypeTiles balances={items} value={typeField.value} onChange={typeField.onChange} />
              </FieldFrame>
            </FormSection>
          )}
        </QueryState>
      )}
      <FormSection>
        <LeaveDateFields form={form} />
        {draft && selectedType && <DayCountNotice query={preview} isPaid={selectedType.paid} />}
        <TextField
          control={form.control}
          name="reason"
          label={t('request.reason')}
          optional
          multiline
          maxLength={MAX_REASON_LENGTH}
        />
      </FormSection>
    </FormScreen>
  );
}
