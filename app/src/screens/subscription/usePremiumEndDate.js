import { formatDate, getDateInTimeZone } from '@kilomile/domain';
import { useAccount } from '../../hooks/useRecords.js';
import { useClockStore } from '../../stores/AppContext.js';

/** Returns the last day of the paid period, as in "3 February 2027", or null if there was none. */
export function usePremiumEndDate() {
  const { premiumExpiresAt } = useAccount();
  const timeZone = useClockStore((state) => state.timeZone);
  if (premiumExpiresAt === null) return null;
  return formatDate(getDateInTimeZone(new Date(premiumExpiresAt), timeZone), 'D MMMM YYYY');
}
