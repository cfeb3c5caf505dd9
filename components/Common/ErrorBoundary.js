import {Component} from 'react';

import {Button} from './Button';
import {Screen} from './Screen';
import {StateView} from './StateView';

/** Reports a rendering error through `onError`, and offers to mount `children` again. */
export class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <StateView
          icon="alert-outline"
          tone="danger"
          title="Something went wrong"
          message="Your matches and any unsent video are safe.">
          <Button label="Back to Rallyline" onPress={() => this.setState({hasFailed: false})} />
        </StateView>
      </Screen>
    );
  }
}
