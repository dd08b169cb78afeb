import { Button } from '@kilomile/app/src/components/index.js';
import { useTransition } from 'react';

export function DevAction({ label, onPress }) {
  const [isPending, startTransition] = useTransition();
  return (
    <Button
      label={label}
      variant="secondary"
      isCompact
      isLoading={isPending}
      onPress={() => startTransition(onPress)}
    />
  );
}
