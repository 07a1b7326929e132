import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Stack';
import { Touchable } from '@/shared/components/Touchable';
import type { ReviewItem } from '@/store/api';

import { REVIEW_KIND_STYLES, type ListedReviewKind } from '../reviewKinds';
import { PfEnrolmentButton } from './PfEnrolmentButton';
import { ReviewItemRow } from './ReviewItemRow';

interface ReviewGroupCardProps {
  runId: string;
  kind: ListedReviewKind;
  items: readonly ReviewItem[];
}

// The card is not virtualised, so a long group is revealed in steps.
const INITIAL_ITEM_COUNT = 3;
const MORE_ITEM_COUNT = 20;

/** The review items of one kind, under a heading that opens and closes them. */
export function ReviewGroupCard({ runId, kind, items }: ReviewGroupCardProps) {
  const { t } = useTranslation('payroll');
  const { icon, tone, startsOpen = false } = REVIEW_KIND_STYLES[kind];
  const [isOpen, setIsOpen] = useState(startsOpen);
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  const nextCount = Math.min(items.length - shownCount, MORE_ITEM_COUNT);

  return (
    <Card variant="flush">
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <ListRow
          icon={icon}
          tone={tone}
          title={t(`review.kinds.${kind}.title`)}
          subtitle={t(`review.kinds.${kind}.hint`)}
          trailing={
            <Row gap="xs">
              <Pill tone={tone} label={String(items.length)} />
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="outline" />
            </Row>
          }
        />
      </Touchable>
      {isOpen && kind === 'notInPf' && <PfEnrolmentButton runId={runId} items={items} />}
      {isOpen &&
        items.slice(0, shownCount).map((item) => (
          <Fragment key={`${item.memberId} ${item.date}`}>
            <Divider />
            <ReviewItemRow runId={runId} kind={kind} item={item} />
          </Fragment>
        ))}
      {isOpen && nextCount > 0 && (
        <>
          <Divider />
          <Button
            variant="text"
            label={t('review.showMore', { number: nextCount })}
            onPress={() => setShownCount(shownCount + nextCount)}
          />
        </>
      )}
    </Card>
  );
}
