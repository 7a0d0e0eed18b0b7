import type { ReactElement } from 'react';
import { Stack } from '../Stack';
import { AddCardScreen } from './AddCardScreen';
import { PromotionsScreen } from './PromotionsScreen';
import { WalletScreen } from './WalletScreen';

export function walletScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Wallet" component={WalletScreen} />
      <Stack.Screen name="AddCard" component={AddCardScreen} />
      <Stack.Screen name="Promotions" component={PromotionsScreen} />
    </Stack.Group>
  );
}
