import { Banner } from '../../../components/index.js';

const BANNERS_BY_CODE = {
  unauthorized: {
    icon: 'shield-checkmark',
    title: 'Please sign in again',
    message:
      'Any unsent changes are safe on this phone. They sync once you sign in with the same email.',
  },
  account_deleted: {
    icon: 'checkmark-circle',
    color: 'success',
    title: 'Your account has been deleted',
    message: 'Its data is gone from our servers and from this phone.',
  },
};

export function EndedSessionBanner({ code }) {
  return <Banner {...BANNERS_BY_CODE[code]} />;
}
