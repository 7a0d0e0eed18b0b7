import { addDays } from '@scooter/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toLocalDate } from '../src/contexts/language/localDates';
import { openFromMenu, pickDate, press, sandbox } from './support/app';

it('books from a pin on the map for the days picked, and cancels for a full refund', async () => {
  const rider = await sandbox.rider();
  const { items } = await rider.call('GET /rental-points');
  const paris = items.find(({ name }) => name === 'Paris Bastille')!;
  const [startDate, endDate] = [addDays(paris.today, 10), addDays(paris.today, 14)];
  await openFromMenu(rider, 'Rental points');
  await press('Map', 'radio');
  fireEvent.press(await screen.findByLabelText(paris.name));
  await press(/^Paris Bastille/);

  await press(/^125cc/, 'radio');
  await pickDate('Pick-up day', toLocalDate(startDate));
  await pickDate('Return day', toLocalDate(endDate));
  await press('Book and pay €160.00');
  await press('Pay €160.00');
  await screen.findByText('Confirmed');
  expect((await rider.call('GET /long-rentals')).items).toMatchObject([
    { pointId: paris.id, model: '125cc', startDate, endDate },
  ]);

  await press('Cancel booking');
  await press('Yes, cancel it');
  expect(await screen.findByText('€160.00 refunded')).toBeOnTheScreen();
});

it('takes a refusal down once the rider chooses another model', async () => {
  const rider = await sandbox.rider({ testCard: 'pm_card_chargeCustomerFail' });
  await openFromMenu(rider, 'Rental points');
  await press(/^Paris Bastille/);
  await press(/^125cc/, 'radio');
  await press('Book and pay €40.00');
  await press('Pay €40.00');
  await screen.findByText(/card was declined/);

  await press(/^50cc/, 'radio');
  await waitFor(() => expect(screen.queryByText(/card was declined/)).not.toBeOnTheScreen());
});
