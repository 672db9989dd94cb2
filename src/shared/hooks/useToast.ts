import { useContext } from 'react';

import { ShowToastContext, type ShowToast } from '../components/ToastProvider';

/** Returns `showToast(message, tone)`. The default `tone` is `success`. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}
