import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent } from '@testing-library/react-native';

import { AppText } from '../../src/shared/components/AppText';
import { Button } from '../../src/shared/components/Button';
import { DiscardSheet } from '../../src/shared/components/DiscardSheet';
import { Screen } from '../../src/shared/components/Screen';
import { ScreenHeader } from '../../src/shared/components/ScreenHeader';
import { useLeaveGuard } from '../../src/shared/hooks/useLeaveGuard';
import { useToast } from '../../src/shared/hooks/useToast';
import { renderComponent } from '../../test/renderComponent';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

function ListScreen() {
  return (
    <Screen>
      <AppText>List</AppText>
    </Screen>
  );
}

function FormScreen({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { allowLeaving, guardSheetProps } = useLeaveGuard(isDirty);

  function saveForm() {
    showToast('Saved');
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title="Form" onClose={navigation.goBack} />}>
      <Button label="Save" onPress={saveForm} />
      <DiscardSheet {...guardSheetProps} />
    </Screen>
  );
}

function renderForm({ isDirty }: { isDirty: boolean }) {
  renderComponent(
    <NavigationContainer
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form">
          {() => <FormScreen isDirty={isDirty} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
}

describe('useLeaveGuard', () => {
  it('leaves an unedited form without asking', async () => {
    renderForm({ isDirty: false });

    await pressButton('Close');

    expect(screen.queryByText('Form')).toBeNull();
  });

  it('stays on an edited form after "Keep editing"', async () => {
    renderForm({ isDirty: true });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByText('Form')).toBeOnTheScreen();
  });

  it('leaves an edited form after "Discard"', async () => {
    renderForm({ isDirty: true });

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByText('Form')).toBeNull();
  });

  it('leaves without asking after a save', async () => {
    renderForm({ isDirty: true });

    await pressButton('Save');

    expect(screen.queryByText('Form')).toBeNull();
  });
});

describe('toast', () => {
  it('moves to the screen that gains focus', async () => {
    renderForm({ isDirty: false });

    await pressButton('Save');

    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('disappears after its timeout', async () => {
    renderForm({ isDirty: false });
    await pressButton('Save');

    act(() => jest.advanceTimersByTime(3_000));

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
