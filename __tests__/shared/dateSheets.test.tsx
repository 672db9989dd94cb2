import { fireEvent, screen } from '@testing-library/react-native';

import { DateRangeSheet } from '../../src/shared/components/DateRangeSheet';
import { DateSheet } from '../../src/shared/components/DateSheet';
import { DateTimeSheet } from '../../src/shared/components/DateTimeSheet';
import { renderComponent } from '../../test/renderComponent';

function buildSheetProps() {
  return {
    visible: true,
    title: 'Date',
    today: '2027-06-12',
    onClose: jest.fn(),
    onSelect: jest.fn(),
  };
}

function pressControls(...labels: string[]) {
  labels.forEach(label => fireEvent.press(screen.getByLabelText(label)));
}

describe('DateSheet', () => {
  it('jumps to a distant year and month', () => {
    const props = buildSheetProps();
    renderComponent(<DateSheet {...props} value={null} />);

    pressControls(
      'June 2027, choose year and month',
      '2036',
      'Feb',
      '29 February 2036',
    );

    expect(props.onSelect).toHaveBeenCalledWith('2036-02-29');
  });

  it('disables only the days before minDate', () => {
    renderComponent(
      <DateSheet {...buildSheetProps()} value={null} minDate="2027-06-10" />,
    );

    expect(screen.getByLabelText('9 June 2027')).toBeDisabled();
    expect(screen.getByLabelText('10 June 2027')).toBeEnabled();
  });

  it('names the month in the language of the provider', () => {
    renderComponent(<DateSheet {...buildSheetProps()} value={null} />, 'de');

    pressControls('Nächster Monat');

    expect(screen.getByText('Juli 2027')).toBeOnTheScreen();
  });
});

describe('DateRangeSheet', () => {
  it('orders two days chosen in reverse', () => {
    const props = buildSheetProps();
    renderComponent(<DateRangeSheet {...props} value={null} />);

    pressControls('20 June 2027', '5 June 2027', 'Done');

    expect(props.onSelect).toHaveBeenCalledWith({
      startDate: '2027-06-05',
      endDate: '2027-06-20',
    });
  });

  it('accepts a single day', () => {
    const props = buildSheetProps();
    renderComponent(<DateRangeSheet {...props} value={null} />);

    pressControls('5 June 2027', 'Done');

    expect(props.onSelect).toHaveBeenCalledWith({
      startDate: '2027-06-05',
      endDate: '2027-06-05',
    });
  });
});

describe('DateTimeSheet', () => {
  const value = { date: '2027-06-12', time: '09:30' };

  it('combines the chosen day, hour and minute', () => {
    const props = buildSheetProps();
    renderComponent(<DateTimeSheet {...props} value={value} />);

    pressControls(
      '14 June 2027',
      'Hour 17',
      'Minute 05',
      'Increase Minute',
      'Done',
    );

    expect(props.onSelect).toHaveBeenCalledWith({
      date: '2027-06-14',
      time: '17:06',
    });
  });

  it('discards an unconfirmed choice when it reopens', () => {
    const props = { ...buildSheetProps(), value };
    renderComponent(<DateTimeSheet {...props} />);
    pressControls('14 June 2027');

    screen.rerender(<DateTimeSheet {...props} visible={false} />);
    screen.rerender(<DateTimeSheet {...props} />);

    expect(screen.getByLabelText('12 June 2027')).toBeChecked();
  });
});
