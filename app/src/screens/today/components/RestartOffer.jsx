import { StyleSheet } from 'react-native';
import { Banner, Button, Row } from '../../../components/index.js';
import { useLighterRestart } from '../useLighterRestart.js';

export function RestartOffer({ week }) {
  const { isOffered, isRestarting, acceptRestart, declineRestart } = useLighterRestart(week);
  if (!isOffered) return null;

  return (
    <Banner
      icon="leaf"
      color="success"
      title="Welcome back"
      message="Ease back in with less volume and lighter loads, then build from there."
    >
      <Row isWrapping>
        <Button
          isCompact
          label="Keep my plan"
          variant="text"
          isDisabled={isRestarting}
          onPress={declineRestart}
          style={styles.button}
        />
        <Button
          isCompact
          label="Start lighter"
          variant="secondary"
          isLoading={isRestarting}
          onPress={acceptRestart}
          style={styles.button}
        />
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
