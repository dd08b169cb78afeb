import { codeRequestSchema, normalizeEmail } from '@kilomile/domain';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  AppText,
  Button,
  CornerGlows,
  EmailField,
  FormField,
  Logo,
  Row,
  Screen,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAuthStore } from '../../stores/AppContext.js';
import { SPACING } from '../../theme/index.js';
import { EndedSessionBanner } from './components/EndedSessionBanner.jsx';
import { Tagline } from './components/Tagline.jsx';
import { TrackLanes } from './components/TrackLanes.jsx';

export function SignInScreen({ navigation }) {
  const requestCode = useAuthStore((state) => state.requestCode);
  const endedSession = useAuthStore((state) => state.endedSession);
  const { control, handleSubmit } = useForm({
    resolver: createResolver(codeRequestSchema),
    defaultValues: { email: endedSession?.email ?? '' },
  });

  const [sendCode, isSending] = useAsyncAction(async (values) => {
    const email = normalizeEmail(values.email);
    await requestCode(email);
    navigation.navigate('SignInCode', { email });
  });
  const submitForm = handleSubmit(sendCode);

  const backdrop = (
    <>
      <CornerGlows />
      <TrackLanes />
    </>
  );
  const footer = (
    <View style={styles.form}>
      <FormField
        as={EmailField}
        control={control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Send me a code" isLoading={isSending} onPress={submitForm} />
      <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        No password. New here? This signs you up.
      </AppText>
    </View>
  );

  return (
    <Screen backdrop={backdrop} footer={footer} contentStyle={styles.content}>
      <Row gap="md" style={styles.brand}>
        <Logo />
        <AppText variant="title">Kilomile</AppText>
      </Row>
      {endedSession ? (
        <EndedSessionBanner code={endedSession.code} />
      ) : (
        <View style={styles.introduction}>
          <Tagline />
          <AppText variant="button" color="textSecondary" maxFontSizeMultiplier={1.4}>
            Strength, running and meals that fit your week, and change as you do.
          </AppText>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xxl },
  brand: { flexGrow: 3 },
  introduction: { flexGrow: 2, justifyContent: 'center', gap: SPACING.xs },
  form: { gap: SPACING.md, paddingHorizontal: SPACING.sm },
});
