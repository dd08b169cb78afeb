import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, ListCard, ListRow } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function ConsentNote() {
  return (
    <View style={styles.note}>
      <View style={styles.heading}>
        <IconTile icon="shield-checkmark" color="assistant" size={56} />
        <AppText role="heading" variant="subtitle" align="center">
          Before you start
        </AppText>
        <AppText color="textSecondary" align="center">
          Chat, voice and photos use an AI model.
        </AppText>
      </View>
      <ListCard>
        <ListRow
          icon="arrow-up-circle"
          color="assistant"
          title="What it gets"
          subtitle="Your messages, voice and photos, with your profile, injuries, plan and meals. That includes runs and weight from Apple Health or Health Connect."
        />
        <ListRow
          icon="lock-closed"
          color="success"
          title="What stays private"
          subtitle="Your name, email and routes. Our server keeps no photo or recording."
        />
        <ListRow
          icon="medkit"
          color="run"
          title="It can be wrong"
          subtitle="You approve every change. It isn’t medical advice."
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.lg },
  heading: { alignItems: 'center', gap: SPACING.sm },
});
