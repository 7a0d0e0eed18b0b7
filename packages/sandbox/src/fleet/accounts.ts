import { createHash, timingSafeEqual } from 'node:crypto';
import type { ControlRequest, ControlResponse } from '@scooter/server/vehicles';

type ControlCommand = ControlRequest['commands'][number];
type Rule = Extract<ControlCommand, { command: 'createRole' }>['acls'][number];

export interface SavedAccounts {
  roles: Record<string, Rule[]>;
  clients: Record<string, { clientId: string; roles: string[]; passwordHash?: string }>;
}

/** A fast hash is enough, as every password here is long and random. */
export const hashPassword = (password: string | Buffer): string =>
  createHash('sha256').update(password).digest('hex');

export const matchesHash = (password: Buffer, hash: string): boolean =>
  timingSafeEqual(Buffer.from(hashPassword(password)), Buffer.from(hash));

/** Vehicles' broker accounts: the part of Mosquitto's dynamic security that the server uses. */
export class Accounts {
  private readonly roles: Map<string, Rule[]>;
  private readonly clients: Map<string, SavedAccounts['clients'][string]>;

  constructor(saved: SavedAccounts = { roles: {}, clients: {} }) {
    this.roles = new Map(Object.entries(saved.roles));
    this.clients = new Map(Object.entries(saved.clients));
  }

  toJSON(): SavedAccounts {
    return { roles: Object.fromEntries(this.roles), clients: Object.fromEntries(this.clients) };
  }

  admits(username: string, clientId: string, password: Buffer): boolean {
    const client = this.clients.get(username);
    if (client?.passwordHash === undefined) return false;
    return client.clientId === clientId && matchesHash(password, client.passwordHash);
  }

  allows(username: string, acltype: Rule['acltype'], topic: string): boolean {
    return (this.clients.get(username)?.roles ?? [])
      .flatMap((role) => this.roles.get(role) ?? [])
      .some((rule) => rule.acltype === acltype && rule.topic === topic);
  }

  answer({ commands }: ControlRequest): ControlResponse {
    return {
      responses: commands.map((request) => ({
        command: request.command,
        correlationData: request.correlationData,
        error: this.run(request),
      })),
    };
  }

  /** Gives Mosquitto's own error text, or nothing on success. */
  private run(request: ControlCommand): string | undefined {
    if (request.command === 'createRole') {
      if (this.roles.has(request.rolename)) return 'Role already exists';
      this.roles.set(request.rolename, request.acls);
      return undefined;
    }
    if (request.command === 'deleteRole')
      return this.roles.delete(request.rolename) ? undefined : 'Role not found';
    const client = this.clients.get(request.username);
    if (request.command === 'createClient') {
      if (client) return 'Client already exists';
      const roles = request.roles.map((role) => role.rolename);
      const passwordHash = hashPassword(request.password);
      this.clients.set(request.username, { clientId: request.clientid, roles, passwordHash });
      return undefined;
    }
    if (!client) return 'Client not found';
    if (request.command === 'deleteClient') this.clients.delete(request.username);
    else client.passwordHash = hashPassword(request.password);
    return undefined;
  }
}
