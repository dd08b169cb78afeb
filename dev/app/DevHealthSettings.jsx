import { Row, SectionLabel } from '@kilomile/app/src/components/index.js';
import { DevAction } from './DevAction.jsx';
import { HEALTH_CHANGE_NAMES, changeHealthRecords, setHealthState } from './healthControls.js';

const STATE_LABELS = {
  granted: 'Allowed',
  denied: 'Refused',
  notInstalled: 'Not installed',
  unavailable: 'Unsupported',
  failing: 'Failing',
};

/** Controls the browser's stand-in for Apple Health and Health Connect. */
export function DevHealthSettings() {
  return (
    <>
      <SectionLabel>Health records in the browser</SectionLabel>
      <Row isWrapping>
        {HEALTH_CHANGE_NAMES.map((name) => (
          <DevAction key={name} label={name} onPress={() => changeHealthRecords(name)} />
        ))}
      </Row>
      <SectionLabel>Health access in the browser</SectionLabel>
      <Row isWrapping>
        {Object.entries(STATE_LABELS).map(([state, label]) => (
          <DevAction key={state} label={label} onPress={() => setHealthState(state)} />
        ))}
      </Row>
    </>
  );
}
