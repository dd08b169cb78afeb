import { View } from 'react-native';
import { Banner } from '../../../components/index.js';

const BANNERS_BY_OUTCOME = {
  active: {
    icon: 'checkmark-circle',
    color: 'success',
    title: 'Premium is active',
    message: 'The store confirmed your subscription.',
  },
  pending: {
    icon: 'hourglass',
    color: 'run',
    title: 'Waiting for approval',
    message: 'Premium starts as soon as the store confirms your payment.',
  },
  cancelled: {
    icon: 'close-circle',
    title: 'Purchase canceled',
    message: 'You haven’t been charged.',
  },
  expired: {
    icon: 'time',
    color: 'run',
    title: 'That subscription has ended',
    message: 'Tap Subscribe to start a new one.',
  },
  nothingToRestore: {
    icon: 'search',
    title: 'Nothing to restore',
    message: 'This phone’s store account has no active Kilomile subscription.',
  },
};

export function OutcomeBanner({ outcome }) {
  return (
    <View role="alert">
      <Banner {...BANNERS_BY_OUTCOME[outcome]} />
    </View>
  );
}
