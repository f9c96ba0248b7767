import {Component} from 'react';
import Button from 'common/Button/Button';
import MessageScreen from 'common/MessageScreen/MessageScreen';

/** Catches a render error. Restarting mounts children anew, so the PIN is required again. */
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
      <MessageScreen
        icon="warning"
        title="TenTurns needs to restart"
        message="Please hand the tablet to your supervisor."
        supervisorNote="Supervisor: the saved records are safe. After the restart, the PIN is needed.">
        <Button
          isLarge
          label="Restart"
          onPress={() => this.setState({hasError: false})}
        />
      </MessageScreen>
    );
  }
}
