import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components';
import type { DeliveryProblem } from '../../hooks/useSupport';

interface DeliveryBannerProps {
    problem: DeliveryProblem;
    onRetry: () => void;
}

export const DeliveryBanner = ({ problem, onRetry }: DeliveryBannerProps): ReactElement => {
    const navigation = useNavigation();
    switch (problem) {
        case 'offline':
            return (
                <Banner
                    icon="cloud-offline-outline"
                    title="Offline. Your messages will send later."
                />
            );
        case 'unreachable':
            return (
                <Banner
                    icon="cloud-offline-outline"
                    title="Couldn't reach support."
                    action={{ label: 'Retry', onPress: onRetry }}
                />
            );
        case 'signInExpired':
            return (
                <Banner
                    tone="accent"
                    icon="key-outline"
                    title="Sign in again to send and receive messages."
                    action={{ label: 'Sign In', onPress: () => navigation.navigate('Account') }}
                />
            );
    }
};
