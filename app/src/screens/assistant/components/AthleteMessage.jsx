import { AppText, Icon, Row } from '../../../components/index.js';
import { Bubble } from './Bubble.jsx';

export function AthleteMessage({ message: { text, attachment } }) {
  return (
    <Bubble isOwn>
      {attachment === 'voice' && (
        <Row gap="xs">
          <Icon name="mic" size={13} color="onPrimarySecondary" />
          <AppText variant="overline" color="onPrimarySecondary">
            Voice
          </AppText>
        </Row>
      )}
      <AppText selectable color="onPrimary">
        {text}
      </AppText>
    </Bubble>
  );
}
