import { StyleSheet } from 'react-native';
import { getBuildSettings } from '../../../buildSettings.js';
import { Row } from '../../../components/index.js';
import { useOpenUrl } from '../../../hooks/useOpenUrl.js';
import { SPACING } from '../../../theme/index.js';
import { FooterLink } from './FooterLink.jsx';

/** The three links that both stores require beside a subscription. */
export function FooterLinks({ isRestoring, onRestore }) {
  const openUrl = useOpenUrl();

  return (
    <Row justify="center" isWrapping style={styles.links}>
      <FooterLink
        label={isRestoring ? 'Restoring…' : 'Restore purchase'}
        role="button"
        color="lift"
        isDisabled={isRestoring}
        onPress={onRestore}
      />
      <FooterLink label="Terms" onPress={() => openUrl(getBuildSettings().termsUrl)} />
      <FooterLink label="Privacy" onPress={() => openUrl(getBuildSettings().privacyUrl)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -SPACING.xs },
});
