import { listHealthLogs, listHealthStats } from '@kilomile/domain';
import { useState } from 'react';
import {
  Banner,
  Button,
  ConfirmSheet,
  HERO_TONES,
  HeroCard,
  StatRow,
} from '../../../components/index.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useHealthStore, useServices } from '../../../stores/AppContext.js';
import { AccessBanner } from './AccessBanner.jsx';
import { HealthLogList } from './HealthLogList.jsx';

const TONE = HERO_TONES.success;

/** `status` is one of those that `useHealthStatus` returns after the opt-in. */
export function HealthConnection({ status }) {
  const { health } = useServices();
  const today = useToday();
  const logs = useRecords((records) => listHealthLogs(records, today));
  const isReading = useHealthStore((state) => state.isReading);
  const readChanges = useHealthStore((state) => state.readChanges);
  const disconnectSource = useHealthStore((state) => state.disconnectSource);
  const [isConfirming, setIsConfirming] = useState(false);
  const isBackfilling = status === 'backfilling';

  return (
    <>
      {status === 'revoked' && (
        <AccessBanner
          title="Access is turned off"
          message="Your logs stay, but nothing new arrives."
        />
      )}
      {status === 'failed' && (
        <Banner
          icon="alert-circle"
          color="danger"
          title={`${health.name} didn’t answer`}
          message="Nothing is lost. Kilomile tries again each time it opens."
        >
          <Button
            label="Try again"
            variant="secondary"
            isCompact
            isLoading={isReading}
            onPress={readChanges}
          />
        </Banner>
      )}
      {(status === 'connected' || isBackfilling) && (
        <HeroCard
          tone={TONE}
          icon="heart"
          overline="Connected"
          title={isBackfilling ? 'Catching up' : 'Up to date'}
          message="What arrived in the last two weeks"
        >
          <StatRow
            stats={listHealthStats(logs)}
            align="left"
            valueColor={TONE.text}
            labelColor={TONE.text}
          />
          <Button
            label={isReading ? 'Checking' : 'Check now'}
            icon="refresh"
            variant={TONE.buttonVariant}
            isLoading={isReading}
            onPress={readChanges}
          />
        </HeroCard>
      )}
      {status === 'connected' && logs.length === 0 && (
        <AccessBanner
          icon="help-circle"
          color="lift"
          title="Expected something?"
          message="Check that your watch’s app shares its workouts, and that Kilomile may read them."
        />
      )}
      {logs.length > 0 && <HealthLogList logs={logs} />}

      <Button label="Disconnect" variant="dangerText" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        icon="heart-dislike"
        color="danger"
        title={`Disconnect ${health.name}?`}
        message="Nothing new will arrive on this phone. What has already arrived stays in your log."
        confirmLabel="Stop reading"
        onConfirm={disconnectSource}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
