import type { Rates } from './entities/rental';

/** Rates with the currency of their prices. */
export interface Pricing {
  currency: string;
  rates: Rates;
}

export const NO_RATES: Rates = {
  includedKmPerDay: null,
  extraKmPriceCents: null,
  fuelLitrePriceCents: null,
};

/** Prices are never converted, so a rental in another `currency` has no default rates. */
export function getDefaultRates(pricing: Pricing, currency: string): Rates {
  return pricing.currency === currency ? pricing.rates : NO_RATES;
}
