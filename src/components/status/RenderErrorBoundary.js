import { Component } from 'react';
import { t } from '@lingui/core/macro';

import AppButton from '~/components/controls/AppButton';
import { logError } from '~/global/logger';

import StatusMessage from './StatusMessage';

/** Replaces children that failed to render with a message, Try again and a way to Settings. */
export default class RenderErrorBoundary extends Component {
    state = { renderError: null };

    static getDerivedStateFromError(renderError) {
        return { renderError };
    }

    componentDidCatch(renderError) {
        logError('render', renderError);
    }

    clearError(onClear) {
        onClear?.();
        this.setState({ renderError: null });
    }

    render() {
        if (!this.state.renderError) {
            return this.props.children;
        }
        return (
            <StatusMessage
                icon="alert-circle-outline"
                title={t`Something went wrong`}
                body={t`Your saved letters and creations are safe. The log in Settings has the details.`}
            >
                <AppButton label={t`Try again`} onPress={() => this.clearError(this.props.onRetry)} />
                <AppButton
                    mode="tonal"
                    label={t`Open Settings`}
                    onPress={() => this.clearError(this.props.onOpenSettings)}
                />
            </StatusMessage>
        );
    }
}
