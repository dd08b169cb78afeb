import { AppText } from '../../../components/index.js';

/** `children` is a formatted pace or pace range. */
export function PaceText({ distanceUnit, children }) {
  return (
    <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
      {children}
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {` /${distanceUnit}`}
      </AppText>
    </AppText>
  );
}
