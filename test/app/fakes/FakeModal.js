import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';
import { Platform } from 'react-native';

/** The preset's Modal mock, with the `onDismiss` event that iOS sends after `visible` turns false. */
export default class FakeModal extends PresetModal {
  /** A test replaces this to delay the event. */
  static waitForDismissal() {
    return Promise.resolve();
  }

  async componentDidUpdate(previousProps) {
    if (Platform.OS !== 'ios' || !previousProps.visible || this.props.visible) return;
    await FakeModal.waitForDismissal();
    this.props.onDismiss?.();
  }
}
