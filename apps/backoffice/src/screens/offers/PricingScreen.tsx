import { CURRENCIES } from '@scooter/core';
import type { ReactNode } from 'react';
import { FilterSelect } from '../../components/forms/filters';
import { Page } from '../../components/layout/Page';
import { Split } from '../../components/layout/Split';
import { BestPrice } from '../../components/offers/BestPrice';
import { Packs } from '../../components/offers/Packs';
import { Passes } from '../../components/offers/Passes';
import { ReferralReward } from '../../components/offers/ReferralReward';
import { useHomeCurrency } from '../../hooks/useContexts';
import { useFilter } from '../../hooks/useFilter';

const CHOICES = Object.fromEntries(CURRENCIES.map((currency) => [currency, currency]));

export default function PricingScreen(): ReactNode {
  const homeCurrency = useHomeCurrency();
  const [chosen, choose] = useFilter('currency');
  const currency = CURRENCIES.find((known) => known === chosen) ?? homeCurrency;
  const aside = (
    <>
      <BestPrice currency={currency} />
      <ReferralReward currency={currency} />
    </>
  );
  return (
    <Page
      title="Packs and passes"
      summary={`These apply in every city that charges in ${currency}.`}
      actions={
        <FilterSelect label="Currency" choices={CHOICES} value={currency} onChange={choose} />
      }
    >
      <Split aside={aside}>
        <Packs currency={currency} />
        <Passes currency={currency} />
      </Split>
    </Page>
  );
}
