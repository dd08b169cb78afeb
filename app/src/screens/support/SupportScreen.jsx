import { isServerFailure, supportRequestSchema } from '@kilomile/domain';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  ConfirmSheet,
  EmailField,
  FormField,
  HERO_TONES,
  HeroCard,
  Screen,
  ScreenHeader,
  TextField,
  formatEmail,
} from '../../components/index.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useAuthStore, useServices } from '../../stores/AppContext.js';
import { ContextCard } from './components/ContextCard.jsx';
import { SentConfirmation } from './components/SentConfirmation.jsx';
import { SupportActions } from './components/SupportActions.jsx';
import { useSupportRequest } from './useSupportRequest.js';

/** Takes the optional params `{ screenName, errorCode, requestId, message }`. */
export function SupportScreen({ navigation, route }) {
  const { api } = useServices();
  const { screenName, errorCode, requestId, message = '' } = route.params ?? {};
  const accountEmail = useAuthStore((state) => state.credentials?.email ?? '');
  const { sendSupportRequest, isSending, sentRequest, sendError, openMailApp } =
    useSupportRequest();
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: createResolver(supportRequestSchema),
    defaultValues: {
      email: accountEmail,
      message,
      screenName,
      errorCode,
      requestId: requestId ?? api.getLastRequestId(),
    },
  });
  const hasUnsentText = Boolean(formState.dirtyFields.message) && !sentRequest;
  const { discardSheetProps } = useDiscardGuard(hasUnsentText);

  if (sentRequest) return <SentConfirmation email={sentRequest.email} onDone={navigation.goBack} />;

  const footer = (
    <SupportActions
      sendError={sendError}
      isSending={isSending}
      hasMailOption={sendError !== null || isServerFailure(errorCode)}
      onSend={handleSubmit(sendSupportRequest)}
      onOpenMailApp={() => openMailApp(getValues())}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Support" hasBackButton />} footer={footer}>
      <HeroCard
        tone={HERO_TONES.lift}
        icon="chatbubbles"
        overline="Contact us"
        title={errorCode ? 'Sorry about that' : 'How can we help?'}
        message={
          accountEmail ? `We’ll reply to ${formatEmail(accountEmail)}` : 'We’ll reply by email'
        }
      />
      {!accountEmail && (
        <FormField as={EmailField} control={control} name="email" label="Your email" />
      )}
      <FormField
        as={TextField}
        control={control}
        name="message"
        label="Message"
        placeholder={
          errorCode ? 'What were you trying to do?' : 'Ask a question, or tell us what went wrong'
        }
        multiline
        inputStyle={styles.message}
      />
      <ContextCard request={formState.defaultValues} />
      <ConfirmSheet
        {...discardSheetProps}
        title="Discard your message?"
        message="It hasn’t been sent yet."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { height: 152 },
});
