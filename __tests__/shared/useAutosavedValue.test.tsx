import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getI18n } from '../../src/i18n';
import { ToastProvider } from '../../src/shared/components/ToastProvider';
import { useAutosavedValue } from '../../src/shared/forms/useAutosavedValue';

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={getI18n('en')}>
      <ToastProvider>{children}</ToastProvider>
    </I18nextProvider>
  );
}

function renderValue(saveValue = async () => {}) {
  const { result, rerender } = renderHook(
    (storedValue: string) => useAutosavedValue(storedValue, saveValue),
    {
      initialProps: '',
      wrapper: Providers,
    },
  );
  return {
    getValue: () => result.current[0],
    editValue: (value: string) => act(async () => result.current[1](value)),
    receiveStoredValue: rerender,
  };
}

it('keeps the latest edit when an earlier one comes back from storage', async () => {
  const { getValue, editValue, receiveStoredValue } = renderValue();
  await editValue('D');
  await editValue('De');

  receiveStoredValue('D');

  expect(getValue()).toBe('De');
});

it('adopts a value from another writer', async () => {
  const { getValue, editValue, receiveStoredValue } = renderValue();
  await editValue('Dent');

  receiveStoredValue('Scratch');

  expect(getValue()).toBe('Scratch');
});

it('adopts a value from another writer that equals an undone edit', async () => {
  const { getValue, editValue, receiveStoredValue } = renderValue();
  await editValue('Dent');
  await editValue('');

  receiveStoredValue('Dent');

  expect(getValue()).toBe('Dent');
});

it('keeps the edit when saving fails', async () => {
  const { getValue, editValue } = renderValue(() =>
    Promise.reject(new Error('disk full')),
  );

  await editValue('Dent');

  expect(getValue()).toBe('Dent');
});
