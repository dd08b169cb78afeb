import { EmptyState, ListCard, ListRow, Note } from '../../../components/index.js';
import { useServices } from '../../../stores/AppContext.js';
import { AccessBanner } from './AccessBanner.jsx';

export function HealthIntroduction({ isRefused }) {
  const { health } = useServices();

  return (
    <>
      {isRefused ? (
        <AccessBanner
          title="Access wasn’t allowed"
          message="Runs need both Exercise and Distance."
        />
      ) : (
        <EmptyState
          illustration="watch"
          title="Let your watch do the typing"
          message="The last four weeks arrive now, and anything new each time you open Kilomile."
        />
      )}
      <ListCard>
        <ListRow
          icon="footsteps"
          color="run"
          title="Runs"
          subtitle="Fill the day’s run, with heart rate"
        />
        <ListRow
          icon="bicycle"
          color="freeze"
          title="Other workouts"
          subtitle="Counted once, wherever you log them"
        />
        <ListRow
          icon="scale"
          color="success"
          title="Weigh-ins"
          subtitle="Keep your targets up to date"
        />
      </ListCard>
      <Note icon="shield-checkmark-outline">
        {`Kilomile never writes to ${health.name}. What it reads is saved in your account, and reaches an AI model only if you agree to use the assistants.`}
      </Note>
    </>
  );
}
