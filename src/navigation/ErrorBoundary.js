import {Component} from 'react';
import {ReactReduxContext} from 'react-redux';
import TroublePage from 'common/TroublePage';
import {reportFault} from 'store/context';

export default class ErrorBoundary extends Component {
  static contextType = ReactReduxContext;

  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error) {
    this.context.store.run(reportFault, error, 'screen');
  }

  render() {
    return this.state.hasFailed ? (
      <TroublePage
        trouble="crashed"
        onRetry={() => this.setState({hasFailed: false})}
      />
    ) : (
      this.props.children
    );
  }
}
