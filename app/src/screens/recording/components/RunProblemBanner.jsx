import { Banner, Button } from '../../../components/index.js';
import { useServices } from '../../../stores/AppContext.js';

export function RunProblemBanner({ problem: { hasSettings, ...bannerProps }, isLocked }) {
  const { location } = useServices();

  return (
    <Banner {...bannerProps}>
      {hasSettings && !isLocked && (
        <Button
          label="Open Settings"
          variant="secondary"
          isCompact
          onPress={location.openSettings}
        />
      )}
    </Banner>
  );
}
