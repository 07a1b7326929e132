//AUTO
export default function LeaveApplyScreen({ route }: ScreenProps<'LeaveApply'>) {
  const { id } = useCurrentMember();
  return <LeaveRequestForm initialMemberId={route.params?.memberId ?? id} />;
}
