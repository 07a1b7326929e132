//AUTO
export default function LeaveTypeFormScreen({ route }: ScreenProps<'LeaveTypeForm'>) {
  const typeId = route.params?.typeId;
  return typeId ? <StoredTypeForm typeId={typeId} /> : <LeaveTypeForm />;
}

function StoredTypeForm({ typeId }: { typeId: string }) {
  const { t } = useTranslation(['leave', 'errors']);
  const query = useListLeaveTypesQuery({});
  const leaveType = query.currentData?.items.find(({ id }) => id === typeId);

  if (leaveType) return <LeaveTypeForm leaveType={leaveType} />;
  return (
    <Screen narrow title={t('types.edit')}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => <EmptyState illustration="search" title={t('errors:codes.NOT_FOUND')} />}
      </QueryState>
    </Screen>
  );
}
