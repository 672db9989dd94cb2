import { screen } from '@testing-library/react-native';

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}
