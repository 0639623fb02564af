import { Component } from 'react';
import i18next from '../../src/i18n/index.js';
import EmptyState from './EmptyState.js';

/** Stands in for children that fail to render, which would otherwise close the whole app. */
class CrashGuard extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <EmptyState
                icon="alert-circle-outline"
                tone="caution"
                {...i18next.t('common.crashed', { returnObjects: true })}
                action={{
                    label: i18next.t('common.retry'),
                    onPress: () => this.setState({ hasCrashed: false }),
                }}
            />
        );
    }
}

export default CrashGuard;
