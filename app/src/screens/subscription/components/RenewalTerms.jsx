import { STORE_LABELS } from '@kilomile/domain';
import { AppText } from '../../../components/index.js';

export function RenewalTerms({ store }) {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {`Renews automatically until you cancel in ${STORE_LABELS[store]}, at least 24 hours before a renewal. Logging, routines, GPS runs and targets stay free.`}
    </AppText>
  );
}
