import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { Button } from '../controls/Button.jsx';
import { ScreenFrame } from '../layout/ScreenFrame.jsx';
import { EmptyState } from './EmptyState.jsx';
import { ErrorCode } from './ErrorCode.jsx';

/** Replaces a tree that failed to render. Retry mounts it again. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ScreenFrame>
        <View style={styles.content}>
          <EmptyState
            illustration="cloud"
            title="Kilomile hit a problem"
            message="Everything you logged is safe."
          >
            <Button
              label="Retry"
              icon="refresh"
              onPress={() => this.setState({ hasFailed: false })}
            />
            <ErrorCode code="app_crash" align="center" />
          </EmptyState>
        </View>
      </ScreenFrame>
    );
  }
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', padding: SPACING.xxl },
});
