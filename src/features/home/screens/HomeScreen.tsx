import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { Screen } from '@/shared/components/Screen';
import { useCurrentMember } from '@/store/useSession';

export default function HomeScreen() {
  const { name, companyName } = useCurrentMember();
  return <Screen header={<HeaderBlock title={name} subtitle={companyName} />}>{null}</Screen>;
}
