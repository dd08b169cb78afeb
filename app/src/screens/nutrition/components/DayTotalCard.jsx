import { formatMenuMiss } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { AppText, Card, Note, Row } from '../../../components/index.js';
import { formatKcal } from '../mealText.js';
import { NutrientStats } from './NutrientStats.jsx';

export const DayTotalCard = memo(function DayTotalCard({ title, planned, targets, misses }) {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">{`Target ${formatKcal(targets)}`}</AppText>
      </Row>
      <NutrientStats nutrients={planned} />
      {misses.length > 0 && (
        <Note>{`Against your targets: ${misses.map(formatMenuMiss).join(', ')}.`}</Note>
      )}
    </Card>
  );
}, isDeepEqual);
