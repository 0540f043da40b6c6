import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components';
import type { PurchaseFlow } from '../../hooks/usePurchaseFlow';

export const UnlockButtons = ({
    state,
    price,
    isPriceLoading,
    reloadPrice,
    startAction,
}: PurchaseFlow): ReactElement => {
    const navigation = useNavigation();
    if (state === 'unlocked') {
        return <Button label="Continue" onPress={navigation.goBack} />;
    }
    if (state === 'verifying' || state === 'unverified') {
        return (
            <Button
                label={state === 'verifying' ? 'Confirming Purchase…' : 'Retry'}
                isLoading={state === 'verifying'}
                onPress={() => startAction('verify')}
            />
        );
    }
    return (
        <>
            {price ? (
                <Button
                    label={state === 'purchasing' ? 'Purchasing…' : `Buy for ${price}`}
                    isLoading={state === 'purchasing'}
                    isDisabled={state === 'restoring'}
                    onPress={() => startAction('buy')}
                />
            ) : (
                <Button
                    label={isPriceLoading ? 'Loading Price…' : 'Retry'}
                    isLoading={isPriceLoading}
                    onPress={reloadPrice}
                />
            )}
            <Button
                variant="secondary"
                label="Restore Purchase"
                isLoading={state === 'restoring'}
                isDisabled={state === 'purchasing'}
                onPress={() => startAction('restore')}
            />
        </>
    );
};
