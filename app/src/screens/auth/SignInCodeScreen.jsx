import { yupResolver } from '@hookform/resolvers/yup';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  codeVerificationSchema,
  normalizeSignInCode,
} from '@kilomile/domain';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  TextField,
  showToast,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAuthStore } from '../../stores/AppContext.js';
import { FONTS } from '../../theme/index.js';

const INLINE_ERROR_CODES = ['code_incorrect', 'code_expired'];

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const requestCode = useAuthStore((state) => state.requestCode);
  const verifyCode = useAuthStore((state) => state.verifyCode);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: yupResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const [signIn, isSigningIn] = useAsyncAction(async (values) => {
    try {
      await verifyCode(values);
    } catch (error) {
      if (!INLINE_ERROR_CODES.includes(error.code)) throw error;
      setError('code', { message: error.message });
    }
  });
  const submitForm = handleSubmit(signIn);

  const [resendCode, isResending] = useAsyncAction(async () => {
    await requestCode(email);
    reset();
    showToast('New code sent');
  });

  function changeCode(text) {
    const code = normalizeSignInCode(text);
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== field.value) submitForm();
  }

  return (
    <Screen
      header={<ScreenHeader hasBackButton />}
      footer={<Button label="Sign in" isLoading={isSigningIn} onPress={submitForm} />}
    >
      <EmptyState
        illustration="mail"
        title="Check your email"
        message={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`}
      />
      <TextField
        label="Six-digit code"
        value={field.value}
        onChange={changeCode}
        error={fieldState.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
      />
      <Button label="Send a new code" variant="text" isLoading={isResending} onPress={resendCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: FONTS.figure,
    fontSize: 32,
    letterSpacing: 12,
    textAlign: 'center',
  },
});
