import { Banner } from '../../../components/index.js';

const APPEARANCES_BY_STATUS = {
  better: { icon: 'trending-up', color: 'success' },
  level: { icon: 'arrow-forward', color: 'lift' },
  mixed: { icon: 'swap-vertical', color: 'run' },
  worse: { icon: 'trending-down', color: 'danger' },
  unknown: { icon: 'hourglass', color: 'textSecondary' },
};

export function AssessmentBanner({ assessment: { status, title, message } }) {
  return <Banner {...APPEARANCES_BY_STATUS[status]} title={title} message={message} />;
}
