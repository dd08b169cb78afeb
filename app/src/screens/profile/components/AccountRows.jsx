import { useState } from 'react';
import { ListCard, ListRow } from '../../../components/index.js';
import { usePremiumState } from '../../../hooks/usePremium.js';
import { RouteRow } from './RouteRow.jsx';
import { SignOutOthersSheet } from './SignOutOthersSheet.jsx';
import { SignOutSheet } from './SignOutSheet.jsx';

const SUBSCRIPTION_SUMMARIES = {
  premium: 'Kilomile Premium',
  lapsed: 'Ended',
  free: 'Kilomile Free',
};

export function AccountRows() {
  const premiumState = usePremiumState();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const [isSignOutOthersOpen, setIsSignOutOthersOpen] = useState(false);

  return (
    <>
      <ListCard>
        <RouteRow
          routeName="Subscription"
          icon="star"
          color="run"
          title="Subscription"
          subtitle={SUBSCRIPTION_SUMMARIES[premiumState]}
        />
        <ListRow
          icon="phone-portrait"
          color="textSecondary"
          title="Sign out other phones"
          subtitle="If one is lost or given away"
          onPress={() => setIsSignOutOthersOpen(true)}
        />
        <ListRow
          icon="log-out"
          color="textSecondary"
          title="Sign out"
          onPress={() => setIsSignOutOpen(true)}
        />
        <RouteRow
          routeName="DeleteAccount"
          icon="trash"
          color="danger"
          title="Delete account"
          titleColor="danger"
        />
      </ListCard>
      <SignOutOthersSheet
        isOpen={isSignOutOthersOpen}
        onClose={() => setIsSignOutOthersOpen(false)}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
