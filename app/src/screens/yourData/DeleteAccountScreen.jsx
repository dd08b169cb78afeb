import { useState } from 'react';
import {
  AppText,
  Button,
  ConfirmSheet,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionLabel,
  formatEmail,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAccount } from '../../hooks/useRecords.js';
import { useAuthStore } from '../../stores/AppContext.js';
import { SubscriptionWarning } from './components/SubscriptionWarning.jsx';
import { useDataExports } from './useDataExports.js';

const DELETED_DATA = [
  { icon: 'person', color: 'freeze', title: 'Your email, profile and targets' },
  { icon: 'barbell', color: 'lift', title: 'Plans, workouts and runs' },
  { icon: 'restaurant', color: 'success', title: 'Menus, meals and weigh-ins' },
  { icon: 'flame', color: 'run', title: 'Your streak, chats and reminders' },
];

export function DeleteAccountScreen() {
  const { email } = useAccount();
  const { exportAccount, isExportingAccount } = useDataExports();
  const [deleteAccount, isDeleting] = useAsyncAction(useAuthStore((state) => state.deleteAccount));
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <>
      <Button
        label="Export my data first"
        icon="share-outline"
        variant="secondary"
        isLoading={isExportingAccount}
        onPress={exportAccount}
      />
      <Button
        label="Delete my account"
        icon="trash"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Delete account" hasBackButton />} footer={footer}>
      <AppText color="textSecondary">
        This removes your data from our servers and from every signed-in phone. It can’t be undone.
      </AppText>
      <SubscriptionWarning />

      <SectionLabel>What gets deleted</SectionLabel>
      <ListCard>
        {DELETED_DATA.map((rowProps) => (
          <ListRow key={rowProps.title} {...rowProps} />
        ))}
      </ListCard>

      <ConfirmSheet
        isOpen={isConfirming}
        icon="trash"
        color="danger"
        title="Delete everything?"
        message={`The account for ${formatEmail(email)} and all that you logged will be gone for good.`}
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isLoading={isDeleting}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
