import { AppText } from '../../../components/index.js';

/** `children` is a formatted pace or pace range. */
export function PaceText({ distanceUnit, children }) {
  return (
    <AppText variant="bodyStrong">
      {children}
      <AppText variant="caption" color="textSecondary">
        {` /${distanceUnit}`}
      </AppText>
    </AppText>
  );
}
