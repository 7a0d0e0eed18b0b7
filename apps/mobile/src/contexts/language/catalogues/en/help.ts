export const help = {
  title: 'Help',
  support: 'Support',
  call: 'Call support',
  write: 'Write to support',
  cannotOpen: 'This phone has no app for that. Use the number or address above.',
  about: { trip: 'Trip on {{plate}}, {{time}}', reservation: 'Reservation of {{plate}}, {{time}}' },
  accident: {
    title: 'After an accident',
    emergencyTitle: 'Call {{number}} first',
    emergency: 'If anyone is hurt or in danger. Get off the road, and stay at the scene.',
    insurer: 'Your insurance',
    policy: 'Policy {{number}}',
    askForInsurer: 'Every trip is insured. Support has the insurer’s details.',
    callInsurer: 'Call the insurer',
    recordTitle: 'Take photos and details',
    record:
      'Note the plates, names and insurers of everyone involved, and any witnesses. Then tell us, and don’t ride on.',
  },
  parking: 'Parking',
  prices: 'Prices',
  question: {
    where: 'Where can I park?',
    refused: 'Why can’t I finish here?',
    pause: 'Can I stop and keep the vehicle?',
    fare: 'What does a trip cost?',
    meter: 'When does the meter run?',
    wrong: 'What if a fare is wrong?',
  },
  answer: {
    where:
      'Inside the service area and outside its red areas, wherever the city lets such a vehicle stand.',
    refused:
      'You are in a red area, or outside the service area. The trip screen shows the way to the nearest place to park.',
    pause: 'Yes, anywhere. Pause the trip: the vehicle locks, and you pay the paused rate.',
    fare: 'The unlock fee plus each minute begun, at the prices shown before you start. VAT and insurance are included. A pass applies first, then your credit, then your card.',
    meter: 'From the unlock until your parking photo. Reserving is free.',
    wrong:
      'Open its receipt in your trip history, and tell us there. We answer on the receipt and send you a message.',
  },
};
