import {Component} from 'react';
import {ScrollView} from 'react-native';
import EmptyState from './empty_state';

/** Contains a render error to one screen. React has no hook for this. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollView>
        <EmptyState
          icon="bug"
          title="This screen could not be shown"
          message="Your notes and drafts are safe."
          action={{
            label: 'Try again',
            onPress: () => this.setState({hasError: false}),
          }}
        />
      </ScrollView>
    );
  }
}
