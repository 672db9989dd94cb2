import type { TFunction } from 'i18next';

import type { DateContext } from './dateFormat';

/** The input of the functions that word a report, which its PDF and its screens share. */
export interface TextContext extends DateContext {
  t: TFunction;
}
