import { useTranslation } from 'react-i18next';

import { OptionList } from '@/shared/components/OptionList';
import { Screen } from '@/shared/components/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { appearanceChanged, selectAppearance } from '@/store/settingsSlice';

const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export default function AppearanceScreen() {
  const { t } = useTranslation('more');
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);

  return (
    <Screen narrow title={t('appearance.title')}>
      <OptionList
        label={t('appearance.title')}
        options={APPEARANCES.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`appearance.${value}`),
          description: t(`appearance.${value}Hint`),
        }))}
        value={appearance}
        onChange={(value) => dispatch(appearanceChanged(value))}
      />
    </Screen>
  );
}
