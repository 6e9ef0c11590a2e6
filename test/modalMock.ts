import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';

/** React Native's mock, which also reports a dismissal as iOS does. */
export default class Modal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
