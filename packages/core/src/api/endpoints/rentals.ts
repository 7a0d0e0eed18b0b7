import { z } from 'zod';
import { cents, id, list, pageQuery } from '../schemas/common';
import { paymentOutcome } from '../schemas/money';
import {
  longRental,
  pointForm,
  rentalPoint,
  rentalQuote,
  rentalStatus,
  staffRental,
  stay,
} from '../schemas/rentals';
import type { EndpointTable } from '../endpoint';

export const rentalEndpoints = {
  'GET /rental-points': {
    access: 'rider',
    summary: 'Rental points, with models, rates and stock',
    response: list(rentalPoint),
  },
  'POST /long-rentals/quote': {
    access: 'rider',
    summary: 'Price a stay',
    body: stay,
    response: rentalQuote,
  },
  'POST /long-rentals': {
    access: 'rider',
    summary: 'Book and pay. With `quotedCents`, a changed price is refused',
    body: stay.extend({ quotedCents: cents.optional() }),
    status: 201,
    response: longRental.extend({ payment: paymentOutcome }),
  },
  'GET /long-rentals': {
    access: 'rider',
    summary: 'The rider’s bookings',
    query: pageQuery,
    response: list(longRental),
  },
  'POST /long-rentals/:id/cancel': {
    access: 'rider',
    summary: 'Cancel. With `expectedRefundCents`, a smaller refund is refused',
    body: z.object({ expectedRefundCents: cents.optional() }),
    response: longRental,
  },

  'GET /ops/rental-points': {
    access: 'agent',
    summary: 'Rental points',
    response: list(rentalPoint),
  },
  'POST /ops/rental-points': {
    access: 'admin',
    summary: 'Open a rental point',
    body: pointForm,
    status: 201,
    response: rentalPoint,
  },
  'PUT /ops/rental-points/:id': {
    access: 'admin',
    summary: 'Change a point, its rates or its stock',
    body: pointForm,
    response: rentalPoint,
  },
  'GET /ops/long-rentals': {
    access: 'agent',
    summary: 'Find bookings',
    query: pageQuery.extend({ pointId: id.optional(), status: rentalStatus.optional() }),
    response: list(staffRental),
  },
  'POST /ops/long-rentals/:id/pick-up': {
    access: 'agent',
    summary: 'Hand the motorcycle over',
    response: staffRental,
  },
  'POST /ops/long-rentals/:id/return': {
    access: 'agent',
    summary: 'Take the motorcycle back',
    response: staffRental,
  },
} as const satisfies EndpointTable;
