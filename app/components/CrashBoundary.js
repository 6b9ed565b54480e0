import { Component } from 'react';
import { View } from 'react-native';
import { LAYOUT } from '../constants/theme';
import { StateMessage } from './StateMessage';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={[LAYOUT.fill, LAYOUT.center]}>
        <StateMessage
          icon="bug-outline"
          message="Something went wrong. Your drafts and unsent saves are still on this phone."
          action={{ label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </View>
    );
  }
}
