import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { commandTopic, reportTopic } from './protocol';

/** Mosquitto's dynamic security plugin takes commands here, and so does the sandbox's broker. */
export const CONTROL_TOPIC = '$CONTROL/dynamic-security/v1';
export const CONTROL_RESPONSE_TOPIC = `${CONTROL_TOPIC}/response`;

const PASSWORD_BYTES = 24;

const correlationData = z.string();

export const controlRequest = z.object({
  commands: z.array(
    z.discriminatedUnion('command', [
      z.object({
        command: z.literal('createRole'),
        rolename: z.string(),
        acls: z.array(
          z.object({
            acltype: z.enum(['publishClientSend', 'publishClientReceive', 'subscribeLiteral']),
            topic: z.string(),
            allow: z.literal(true),
          }),
        ),
        correlationData,
      }),
      z.object({
        command: z.literal('createClient'),
        username: z.string(),
        password: z.string(),
        clientid: z.string(),
        roles: z.array(z.object({ rolename: z.string() })),
        correlationData,
      }),
      z.object({
        command: z.literal('setClientPassword'),
        username: z.string(),
        password: z.string(),
        correlationData,
      }),
      z.object({ command: z.literal('deleteClient'), username: z.string(), correlationData }),
      z.object({ command: z.literal('deleteRole'), rolename: z.string(), correlationData }),
    ]),
  ),
});

export const controlResponse = z.object({
  responses: z.array(
    z.object({ command: z.string(), error: z.string().optional(), correlationData }),
  ),
});

export type ControlRequest = z.infer<typeof controlRequest>;
export type ControlResponse = z.infer<typeof controlResponse>;

export interface VehicleCredentials {
  username: string;
  password: string;
  reportTopic: string;
  commandTopic: string;
}

export function newCredentials(vehicleId: string): VehicleCredentials {
  return {
    username: vehicleId,
    // Hexadecimal, since a spreadsheet takes a leading dash for a formula.
    password: randomBytes(PASSWORD_BYTES).toString('hex'),
    reportTopic: reportTopic(vehicleId),
    commandTopic: commandTopic(vehicleId),
  };
}

const roleOf = (vehicleId: string): string => `vehicle-${vehicleId}`;

/**
 * Each vehicle gets a role of its own, as Mosquitto 2.0 cannot put a username into a role's topics.
 * An account that exists is left as it is.
 */
export function requestToCreate(
  credentials: VehicleCredentials,
  requestId: string,
): ControlRequest {
  const { username, password } = credentials;
  const rolename = roleOf(username);
  return {
    commands: [
      {
        command: 'createRole',
        rolename,
        acls: [
          { acltype: 'publishClientSend', topic: credentials.reportTopic, allow: true },
          { acltype: 'subscribeLiteral', topic: credentials.commandTopic, allow: true },
          { acltype: 'publishClientReceive', topic: credentials.commandTopic, allow: true },
        ],
        correlationData: requestId,
      },
      {
        command: 'createClient',
        username,
        password,
        clientid: username,
        roles: [{ rolename }],
        correlationData: requestId,
      },
    ],
  };
}

/** Setting the password also disconnects whoever used the old one. */
export function requestToRenew(credentials: VehicleCredentials, requestId: string): ControlRequest {
  const { username, password } = credentials;
  return {
    commands: [
      ...requestToCreate(credentials, requestId).commands,
      { command: 'setClientPassword', username, password, correlationData: requestId },
    ],
  };
}

/** It disconnects the vehicle too. */
export const requestToDelete = (vehicleId: string, requestId: string): ControlRequest => ({
  commands: [
    { command: 'deleteClient', username: vehicleId, correlationData: requestId },
    { command: 'deleteRole', rolename: roleOf(vehicleId), correlationData: requestId },
  ],
});
