import {Component} from 'react';
import {ReactReduxContext} from 'react-redux';
import {reportFault} from 'store/context';
import TroublePage from 'widgets/page/TroublePage';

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
