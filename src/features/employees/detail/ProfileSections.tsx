import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/shared/components/Columns';
import { IconButton } from '@/shared/components/IconButton';
import { InfoRow } from '@/shared/components/InfoRow';
import { ListGroup } from '@/shared/components/ListGroup';
import { SectionHeading } from '@/shared/components/SectionHeading';
import type { Member } from '@/store/api';

import type { FormStep } from '../form/steps';
import type { CompanySetup } from '../hooks/useCompanySetup';
import { useProfileSections, type ProfileRow } from '../hooks/useProfileSections';

const VISIBLE_SUFFIX_LENGTH = 4;

interface ProfileSectionsProps {
  member: Member;
  setup: CompanySetup;
  /** Adds an Edit link to each section. */
  onEdit?: (step: FormStep) => void;
}

export function ProfileSections({ member, setup, onEdit }: ProfileSectionsProps) {
  const { t } = useTranslation('common');
  const listSections = useProfileSections(setup);

  const sections = listSections(member).map(({ step, title, rows }) => (
    <Fragment key={step}>
      <SectionHeading
        title={title}
        action={onEdit && { label: t('actions.edit'), onPress: () => onEdit(step) }}
      />
      <ListGroup>
        {rows.map((row) => (
          <DetailRow key={row.label} row={row} />
        ))}
      </ListGroup>
    </Fragment>
  ));
  const firstColumnLength = Math.ceil(sections.length / 2);

  return (
    <Columns>
      <>{sections.slice(0, firstColumnLength)}</>
      <>{sections.slice(firstColumnLength)}</>
    </Columns>
  );
}

function DetailRow({ row: { label, value, icon, isSensitive } }: { row: ProfileRow }) {
  const { t } = useTranslation('employees');
  const [isRevealed, setIsRevealed] = useState(false);

  if (!isSensitive || value === '') return <InfoRow icon={icon} label={label} value={value} />;
  return (
    <InfoRow
      icon={icon}
      label={label}
      value={isRevealed ? value : value.slice(-VISIBLE_SUFFIX_LENGTH).padStart(value.length, '•')}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="primary"
          label={t(isRevealed ? 'detail.hide' : 'detail.show', { label })}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
