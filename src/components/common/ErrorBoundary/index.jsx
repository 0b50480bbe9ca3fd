import {Component} from 'react';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

/** Replaces a subtree that throws while rendering with a screen that mounts it again. */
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
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your saved songs and recordings are safe.">
          <Button
            label="Try again"
            onPress={() => this.setState({hasError: false})}
          />
        </EmptyState>
      </Screen>
    );
  }
}
