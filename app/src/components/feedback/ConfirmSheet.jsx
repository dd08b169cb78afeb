import { AppText } from '../base/AppText.jsx';
import { Button } from '../controls/Button.jsx';
import { Sheet } from './Sheet.jsx';

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  isLoading,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet footer={footer} onClose={onClose} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
