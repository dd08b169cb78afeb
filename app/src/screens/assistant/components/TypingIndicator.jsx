import { StyleSheet } from 'react-native';
import { Row } from '../../../components/index.js';
import { TYPOGRAPHY } from '../../../theme/index.js';
import { Bubble } from './Bubble.jsx';
import { PulsingDot } from './PulsingDot.jsx';

const DOT_DELAYS_MS = [0, 160, 320];

export function TypingIndicator() {
  return (
    <Bubble accessible role="progressbar" aria-label="Writing a reply">
      <Row gap="xs" style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <PulsingDot key={delayMs} color="assistant" delayMs={delayMs} />
        ))}
      </Row>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  dots: { height: TYPOGRAPHY.body.lineHeight },
});
