import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { Button } from '../../src/shared/components/Button';
import { FormTextField } from '../../src/shared/components/FormTextField';
import { Notice } from '../../src/shared/components/Notice';
import { Stepper } from '../../src/shared/components/Stepper';
import { ZoneMap, type ZoneMapZone } from '../../src/shared/components/ZoneMap';
import { renderComponent } from '../../test/renderComponent';
import { getButton } from '../../test/screenQueries';

describe('Button', () => {
  it('ignores presses while busy', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" busy onPress={onPress} />);

    await userEvent.press(getButton('Save'));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Stepper', () => {
  it.each([
    ['Increase Ramps', 3],
    ['Decrease Ramps', 1],
  ])('changes 2 with "%s" to %i', async (buttonName, expectedValue) => {
    const onChange = jest.fn();
    renderComponent(
      <Stepper accessibilityLabel="Ramps" value={2} onChange={onChange} />,
    );

    await userEvent.press(getButton(buttonName));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    ['Decrease Ramps', 1],
    ['Increase Ramps', 4],
  ])('disables "%s" at the bound %i', (buttonName, value) => {
    renderComponent(
      <Stepper
        accessibilityLabel="Ramps"
        value={value}
        min={1}
        max={4}
        onChange={jest.fn()}
      />,
    );

    expect(getButton(buttonName)).toBeDisabled();
  });
});

describe('ZoneMap', () => {
  const zones: ZoneMapZone[] = [
    { id: 'zone-1', name: 'Back doors', region: 'rear', status: 'newDamage' },
    { id: 'zone-2', name: 'Awning', region: null, status: 'pending' },
    { id: 'zone-3', name: 'Rear', region: 'rear', status: 'ok' },
  ];

  it.each([
    ['Back doors, New damage', 'zone-1'],
    ['Awning, To do', 'zone-2'],
    ['Rear, OK', 'zone-3'],
  ])('opens the zone named "%s"', async (buttonName, expectedZoneId) => {
    const onPressZone = jest.fn();
    renderComponent(<ZoneMap zones={zones} onPressZone={onPressZone} />);

    await userEvent.press(getButton(buttonName));

    expect(onPressZone).toHaveBeenCalledWith(expectedZoneId);
  });
});

describe('FormTextField', () => {
  const schema = z
    .object({ name: z.string().min(1, 'validation.nameRequired') })
    .transform(({ name }) => ({ fullName: name }));

  function NameForm() {
    const { control, handleSubmit } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { name: '' },
    });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" />
        <Button label="Save" onPress={handleSubmit(jest.fn())} />
      </>
    );
  }

  it('translates the message of the schema', async () => {
    renderComponent(<NameForm />);

    await userEvent.press(getButton('Save'));

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

it('announces an error notice to screen readers', () => {
  renderComponent(<Notice tone="danger" message="Enter a plate." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a plate.',
  );
});
