export const licence = {
  title: 'Licence',
  intro: 'Photograph both sides of your driving licence. Only our review team sees them.',
  front: {
    name: 'Front',
    title: 'Front of licence',
    take: 'Photograph the front',
    retake: 'Retake the front',
  },
  back: {
    name: 'Back',
    title: 'Back of licence',
    take: 'Photograph the back',
    retake: 'Retake the back',
  },
  cameraHint: 'Fill the frame, and avoid glare.',
  needsPhoto: 'Take this photo.',
  number: 'Licence number',
  badNumber: 'Enter the number as it is printed.',
  expiry: 'Expiry date',
  needsExpiry: 'Enter the expiry date.',
  pastExpiry: 'This licence has expired.',
  categories: 'Categories',
  categoriesHint: 'Choose all that you hold. B is a car licence, and AM is for mopeds.',
  needsCategory: 'Choose at least one category.',
  send: 'Send for review',
  sendNew: 'Send a new licence',
  status: 'Status',
  reason: 'Reason',
  missing: 'Not sent',
  pending: {
    name: 'Pending',
    next: 'We’re checking your licence. You can reserve as soon as it is approved.',
  },
  approved: {
    name: 'Approved',
    next: 'We’ve checked it, and it’s valid.',
  },
  rejected: {
    name: 'Rejected',
    next: 'We couldn’t accept this licence. Send it again to start riding.',
  },
  expired: {
    name: 'Expired',
    next: 'Send your renewed licence to keep riding.',
  },
  earlierStillValid: 'You can keep riding with your earlier licence.',
  expiring: {
    name: 'Expires soon',
    next: 'Your licence expires on {{date}}. Send the renewed one to keep riding after that day.',
  },
  detailsPending:
    'We’re checking your new details ({{wanted}}). Until then, the approved ones stand ({{standing}}).',
  detailsRejected:
    'We couldn’t approve your new details ({{wanted}}), so the approved ones stand ({{standing}}). Send a licence that shows the new ones, or change them back.',
};
