import { Banner, Button } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices } from '../../../stores/AppContext.js';

/** Follows `message` with the way to the source's permissions. */
export function AccessBanner({ icon = 'lock-closed', color = 'run', title, message }) {
  const { health } = useServices();
  const [openSettings] = useAsyncAction(health.openSettings);

  return (
    <Banner
      icon={icon}
      color={color}
      title={title}
      message={`${message} ${health.permissionDirections}`}
    >
      <Button label={`Open ${health.name}`} variant="secondary" isCompact onPress={openSettings} />
    </Banner>
  );
}
