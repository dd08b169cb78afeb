import { callDevRoute } from '../devApi.js';
import { useDevStore } from '../devStore.js';

const FIX_INTERVAL_MS = 1000;
const REPLAY_INTERVAL_MS = 250;
// After a longer step of the dev clock, the route goes on from where it was.
const MAX_REPLAYED_MS = 4 * 3_600_000;
const M_PER_DEGREE = 111_195;
const DEFAULT_PACE_SEC_PER_KM = 360;

/** A loop of about 8 km on the equator, as `[eastM, northM]`. */
function getLoopPosition(angle) {
  const radiusM =
    800 + 120 * Math.sin(3 * angle + 1) + 90 * Math.sin(5 * angle) + 35 * Math.sin(9 * angle);
  return [-1.5 * radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
}

function advanceAngle(angle, distanceM) {
  const angleStep = 1e-5;
  const [from, to] = [getLoopPosition(angle), getLoopPosition(angle + angleStep)];
  return angle + (angleStep * distanceM) / Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/**
 * Replays a generated route by the dev clock, and runs that clock at the panel's replay speed.
 * `getTargetPace(timestampMs)` returns the seconds per km to run at, if the run has a target.
 */
export function createFakeLocation({ clock, getTargetPace }) {
  let fixListener;
  let intervalId = null;
  let lastFixMs = 0;
  let angle = 0;

  function createNextFix() {
    lastFixMs += FIX_INTERVAL_MS;
    const variation =
      1 + 0.02 * Math.sin(lastFixMs / 170_000) + 0.01 * Math.sin(lastFixMs / 23_000);
    const targetPace = getTargetPace(lastFixMs) ?? DEFAULT_PACE_SEC_PER_KM;
    const paceSecPerKm = targetPace * variation * useDevStore.getState().replayPaceFactor;
    angle = advanceAngle(angle, FIX_INTERVAL_MS / paceSecPerKm);
    const [longitude, latitude] = getLoopPosition(angle).map((offsetM) => offsetM / M_PER_DEGREE);
    return { timestampMs: lastFixMs, latitude, longitude, accuracyM: 5 };
  }

  async function replayRoute() {
    const { hasGpsSignal, locationAccess, replaySpeed, clockOffsetMs } = useDevStore.getState();
    const nowMs = clock.getNow().getTime();
    if (nowMs - lastFixMs > MAX_REPLAYED_MS) lastFixMs = nowMs;
    const length = Math.floor((nowMs - lastFixMs) / FIX_INTERVAL_MS);
    const fixes = Array.from({ length }, createNextFix);
    if (hasGpsSignal && locationAccess === 'granted' && fixes.length > 0) fixListener(fixes);

    if (replaySpeed === 1) return;
    const changes = { clockOffsetMs: clockOffsetMs + (replaySpeed - 1) * REPLAY_INTERVAL_MS };
    useDevStore.setState(await callDevRoute('state', changes));
  }

  const getAccess = async () => useDevStore.getState().locationAccess;

  return {
    getAccess,
    requestAccess: getAccess,
    openSettings: () => console.log('A phone would open its location settings.'),
    setFixListener(listener) {
      fixListener = listener;
    },
    async startUpdates() {
      if (intervalId) return;
      lastFixMs = clock.getNow().getTime();
      intervalId = setInterval(replayRoute, REPLAY_INTERVAL_MS);
    },
    async stopUpdates() {
      clearInterval(intervalId);
      intervalId = null;
    },
  };
}
