import { formatSupportText, getSupportSubject } from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getBuildSettings } from '../../buildSettings.js';
import { showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAuthStore, useServices } from '../../stores/AppContext.js';

function createMailUrl(supportEmail, request) {
  const subject = encodeURIComponent(getSupportSubject(request));
  const body = encodeURIComponent(formatSupportText(request));
  return `mailto:${supportEmail}?subject=${subject}&body=${body}`;
}

export function useSupportRequest() {
  const { device } = useServices();
  const sendRequest = useAuthStore((state) => state.sendRequest);
  const [sentRequest, setSentRequest] = useState(null);
  const [sendError, setSendError] = useState(null);

  const [sendSupportRequest, isSending] = useAsyncAction(async (request) => {
    Keyboard.dismiss();
    try {
      await sendRequest({ url: '/support', data: request });
      setSentRequest(request);
    } catch (error) {
      // Shown inline, because the Error sheet's Contact support leads back to this screen.
      setSendError(error);
    }
  });

  async function openMailApp(request) {
    const { supportEmail } = getBuildSettings();
    try {
      await device.openUrl(createMailUrl(supportEmail, request));
    } catch {
      showToast(`No mail app found. Write to ${supportEmail}`, { icon: 'mail', color: 'lift' });
    }
  }

  return { sendSupportRequest, isSending, sentRequest, sendError, openMailApp };
}
