import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { spacing } from '@/shared/theme/tokens';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { languageChanged, selectAppearance, selectLanguage } from '@/store/settingsSlice';
import { useCurrentMember, useSession } from '@/store/useSession';

import { MenuGroup } from '../components/MenuGroup';
import { useSignOut } from '../hooks/useSignOut';

export default function MoreScreen() {
  const { t } = useTranslation(['more', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const member = useCurrentMember();
  const hasOtherCompanies = useSession().memberships.filter(({ active }) => active).length > 1;
  const appearance = useAppSelector(selectAppearance);
  const otherLanguage = useAppSelector(selectLanguage) === 'en' ? 'hi' : 'en';

  return (
    <Screen header={<HeaderBlock overlap title={t('title')} subtitle={member.companyName} />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={t('myProfile', { role: t(`common:roles.${member.appRole}`) })}
          onPress={() => navigation.navigate('MyProfile')}
        />
      </ListGroup>
      <Columns>
        <>
          <MenuGroup name="personal" />
          <MenuGroup name="workplace" />
          <MenuGroup name="company" />
        </>
        <>
          <MenuGroup name="app">
            <ListRow
              icon="language-outline"
              tone="neutral"
              title={t('switchLanguage', { lng: otherLanguage })}
              subtitle={t('language')}
              onPress={() => dispatch(languageChanged(otherLanguage))}
            />
            <ListRow
              icon="contrast-outline"
              tone="neutral"
              title={t('appearance.title')}
              subtitle={t(`appearance.${appearance}`)}
              onPress={() => navigation.navigate('Appearance')}
            />
            <ListRow
              icon="swap-horizontal-outline"
              tone="neutral"
              title={t(hasOtherCompanies ? 'switchCompany' : 'myCompanies')}
              subtitle={member.companyName}
              onPress={() => navigation.navigate('CompanyChooser')}
            />
          </MenuGroup>
          <MenuGroup name="data" />
          <Button
            variant="outlined"
            tone="danger"
            icon="log-out-outline"
            label={t('signOut')}
            onPress={signOut}
            style={{ marginTop: spacing.md }}
          />
        </>
      </Columns>
    </Screen>
  );
}
