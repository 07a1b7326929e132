import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { useCurrentMember } from '@/store/useSession';

import { getMenuItems, type MenuGroupName } from '../menu';

/** The group's `children`, then its destinations for the current role. Renders nothing without destinations. */
export function MenuGroup({ name, children }: { name: MenuGroupName; children?: ReactNode }) {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const items = getMenuItems(name, useCurrentMember().appRole);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeading title={t(`groups.${name}`)} />
      <ListGroup>
        {children}
        {items.map(({ route, icon, tone }) => (
          <ListRow
            key={route}
            title={t(`rows.${route}`)}
            icon={icon}
            tone={tone}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
    </>
  );
}
