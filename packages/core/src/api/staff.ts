import { z } from 'zod';
import { STAFF_ROLES } from '../vocabulary';
import { contact, contactAndCode, licence } from './accounts';
import { calendarDate, cents, currency, id, instant, list, pageQuery, text } from './common';
import type { EndpointTable } from './endpoint';

const role = z.enum(STAFF_ROLES);

export const staffMember = z.object({
  id,
  email: z.string(),
  name: z.string(),
  role,
  active: z.boolean(),
  createdAt: instant,
});

export const auditEntry = z.object({
  id,
  staffId: id,
  staffName: z.string(),
  /** The endpoint that was called, such as `POST /ops/licences/:id/approve`. */
  action: z.string(),
  targetId: z.string().nullable(),
  details: z.unknown(),
  /** False when a crash or a fault left it unknown whether the action was done. */
  confirmed: z.boolean(),
  createdAt: instant,
});

export const riderSummary = z.object({
  id,
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  birthDate: calendarDate.nullable(),
  blockedReason: z.string().nullable(),
  createdAt: instant,
  deletedAt: instant.nullable(),
});

export const dayFigures = z.object({ date: calendarDate, trips: z.int(), takingsCents: cents });

export type StaffMember = z.input<typeof staffMember>;
export type AuditEntry = z.input<typeof auditEntry>;
export type RiderSummary = z.input<typeof riderSummary>;

export const dateRangeQuery = z.object({ from: calendarDate, to: calendarDate });

export const staffEndpoints = {
  'POST /ops/auth/otp': {
    access: 'public',
    summary: 'Send a one-time code to a member of staff',
    body: contact,
    response: z.object({ expiresInSeconds: z.int() }),
  },
  'POST /ops/auth/verify': {
    access: 'public',
    summary: 'Trade a code for a staff token',
    body: contactAndCode,
    response: z.object({ token: z.string() }),
  },
  'POST /ops/auth/sign-out': { access: 'agent', summary: 'End this sign-in' },
  'GET /ops/me': {
    access: 'agent',
    summary: 'The signed-in member of staff',
    response: staffMember,
  },
  'GET /ops/staff': { access: 'admin', summary: 'All staff', response: list(staffMember) },
  'POST /ops/staff': {
    access: 'admin',
    summary: 'Add a member of staff',
    body: z.object({ email: text(254), name: text(100), role }),
    status: 201,
    response: staffMember,
  },
  'PATCH /ops/staff/:id': {
    access: 'admin',
    summary: 'Change a role, or end access',
    body: z.object({ role, active: z.boolean() }).partial(),
    response: staffMember,
  },
  'GET /ops/audit': {
    access: 'admin',
    summary: 'The audit log',
    query: pageQuery,
    response: list(auditEntry),
  },
  'GET /ops/riders': {
    access: 'agent',
    summary: 'Find riders by name, email, phone or id',
    query: pageQuery.extend({ search: text(100).optional() }),
    response: list(riderSummary),
  },
  'GET /ops/riders/:id': {
    access: 'agent',
    summary: 'One rider',
    response: riderSummary.extend({ licence: licence.nullable() }),
  },
  'POST /ops/riders/:id/block': {
    access: 'agent',
    summary: 'Stop a rider from reserving and booking',
    body: z.object({ reason: text(500) }),
    response: riderSummary,
  },
  'POST /ops/riders/:id/unblock': {
    access: 'agent',
    summary: 'Lift a block',
    response: riderSummary,
  },
  'GET /ops/cities/:id/figures': {
    access: 'agent',
    summary: 'Trips and takings by day, in the city’s time zone',
    query: z.object({ days: z.coerce.number<number>().int().min(1).max(90).default(14) }),
    response: z.object({ currency, days: z.array(dayFigures) }),
  },
  'GET /ops/exports/trips': {
    access: 'admin',
    summary: 'Trips as CSV, for UTC days from and to inclusive',
    query: dateRangeQuery,
    download: 'text/csv',
  },
  'GET /ops/exports/transactions': {
    access: 'admin',
    summary: 'Transactions as CSV, for UTC days from and to inclusive',
    query: dateRangeQuery,
    download: 'text/csv',
  },
} as const satisfies EndpointTable;
