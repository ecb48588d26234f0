import { Component, createElement } from 'react';
import type { ModalProps } from 'react-native';

/** As on iOS, a hidden modal reports its dismissal a moment later, and an unmounted one never. The preset's reports none. */
export default class Modal extends Component<ModalProps> {
  private timer?: ReturnType<typeof setTimeout>;

  componentDidUpdate(before: ModalProps) {
    if (before.visible && !this.props.visible)
      this.timer = setTimeout(() => this.props.onDismiss?.());
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  render() {
    return this.props.visible && createElement('Modal', this.props);
  }
}
