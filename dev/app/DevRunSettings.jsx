import { AppText } from '@kilomile/app/src/components/index.js';
import { DevSetting } from './DevSetting.jsx';
import { devControls } from './devControls.js';
import { useDevStore } from './devStore.js';

/** Controls the route that the browser replays while a run is recorded. */
export function DevRunSettings() {
  const { updateSettings } = devControls;
  const latestCue = useDevStore((state) => state.latestCue);

  return (
    <>
      <DevSetting
        label="Location in the browser"
        name="locationAccess"
        valuesByLabel={{
          Granted: 'granted',
          Denied: 'denied',
          'Approx.': 'approximate',
          Off: 'off',
        }}
        onUpdate={updateSettings}
      />
      <DevSetting
        label="GPS signal"
        name="hasGpsSignal"
        valuesByLabel={{ Good: true, Lost: false }}
        onUpdate={updateSettings}
      />
      <DevSetting
        label="Route replay speed"
        name="replaySpeed"
        valuesByLabel={{ '1×': 1, '5×': 5, '20×': 20, '60×': 60 }}
        onUpdate={updateSettings}
      />
      <DevSetting
        label="Replayed runner"
        name="replayPaceFactor"
        valuesByLabel={{ Slow: 1.15, 'On target': 1, Fast: 0.85 }}
        onUpdate={updateSettings}
      />
      <AppText>{`Latest cue: ${latestCue ?? 'none yet'}`}</AppText>
    </>
  );
}
