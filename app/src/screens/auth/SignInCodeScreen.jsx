import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  codeVerificationSchema,
  normalizeSignInCode,
} from '@kilomile/domain';
import { useController, useForm } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  formatEmail,
  showToast,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAuthStore } from '../../stores/AppContext.js';
import { CodeField } from './components/CodeField.jsx';

const INLINE_ERROR_CODES = ['code_incorrect', 'code_expired'];

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const requestCode = useAuthStore((state) => state.requestCode);
  const verifyCode = useAuthStore((state) => state.verifyCode);
  const { control, handleSubmit, setError, clearErrors, reset } = useForm({
    resolver: createResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const [signIn, isSigningIn] = useAsyncAction(async (values) => {
    try {
      await verifyCode(values);
    } catch (error) {
      if (!INLINE_ERROR_CODES.includes(error.code)) throw error;
      field.onChange('');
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
    // A code pasted after some typed digits replaces them.
    const code = normalizeSignInCode(text).slice(-SIGN_IN_CODE_LENGTH);
    clearErrors();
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
        message={`We sent a code to ${formatEmail(email)}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`}
      />
      <CodeField
        label="Six-digit code"
        value={field.value}
        onChange={changeCode}
        error={fieldState.error?.message}
      />
      <Button label="Send a new code" variant="text" isLoading={isResending} onPress={resendCode} />
    </Screen>
  );
}
