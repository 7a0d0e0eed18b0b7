import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { promisify } from 'node:util';
import {
  CONTROL_RESPONSE_TOPIC,
  CONTROL_TOPIC,
  controlRequest,
  decode,
} from '@scooter/server/vehicles';
import { Aedes, type AedesOptions, type Client } from 'aedes';
import { Accounts, hashPassword, matchesHash } from './accounts';
import { readKept, writeKept } from './kept-file';

const OPERATOR = 'operator';

export interface Broker {
  /** Without credentials, for vehicles. */
  address: string;
  /** With the account that the server and the simulated fleet share, which may use every topic. */
  operatorUrl: string;
  /** Drops every connection and admits none while true, as a broker that is down would. */
  setDown(isDown: boolean): void;
  isDown(): boolean;
  close(): Promise<void>;
}

/** An MQTT broker on loopback that keeps each vehicle to its own topics. */
export async function startBroker(accountsFile: string): Promise<Broker> {
  const accounts = new Accounts(readKept(accountsFile));
  const operatorPassword = randomBytes(24).toString('base64url');
  const usernames = new WeakMap<Client, string>();
  const aedes = await Aedes.createBroker(
    accessRules(accounts, usernames, hashPassword(operatorPassword)),
  );
  const clients = new Set<Client>();
  aedes.on('client', (client) => clients.add(client));
  aedes.on('clientDisconnect', (client) => clients.delete(client));

  await serveControlTopic(aedes, accounts, (cutOff) => {
    writeKept(accountsFile, accounts);
    for (const client of clients) if (cutOff.includes(usernames.get(client) ?? '')) client.close();
  });

  let isDown = false;
  const admit = (socket: Socket): unknown => (isDown ? socket.destroy() : aedes.handle(socket));
  const listener = createServer({ noDelay: true }, admit).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    address: `mqtt://127.0.0.1:${port}`,
    operatorUrl: `mqtt://${OPERATOR}:${operatorPassword}@127.0.0.1:${port}`,
    setDown(down) {
      isDown = down;
      if (down) for (const client of clients) client.close();
    },
    isDown: () => isDown,
    async close() {
      listener.close();
      await promisify(aedes.close.bind(aedes))();
    },
  };
}

function accessRules(
  accounts: Accounts,
  usernames: WeakMap<Client, string>,
  operatorHash: string,
): AedesOptions {
  const may = (
    client: Client | null,
    acltype: Parameters<Accounts['allows']>[1],
    topic: string,
  ): boolean => {
    const username = (client && usernames.get(client)) ?? '';
    return username === OPERATOR || accounts.allows(username, acltype, topic);
  };
  return {
    authenticate(client, username = '', password = Buffer.alloc(0), done) {
      const isAdmitted =
        username === OPERATOR
          ? matchesHash(password, operatorHash)
          : accounts.admits(username, client.id, password);
      if (isAdmitted) usernames.set(client, username);
      done(null, isAdmitted);
    },
    authorizePublish(client, { topic }, done) {
      done(may(client, 'publishClientSend', topic) ? null : new Error('Not this client’s topic'));
    },
    authorizeSubscribe(client, subscription, done) {
      done(null, may(client, 'subscribeLiteral', subscription.topic) ? subscription : null);
    },
  };
}

function serveControlTopic(
  aedes: Aedes,
  accounts: Accounts,
  onChange: (cutOffUsernames: string[]) => void,
): Promise<void> {
  const answer = (payload: Buffer): void => {
    const request = decode(controlRequest, payload);
    if (!request) return;
    const response = accounts.answer(request);
    const cutOff = request.commands.flatMap((each) =>
      each.command === 'setClientPassword' || each.command === 'deleteClient' ? each.username : [],
    );
    if (response.responses.some(({ error }) => !error)) onChange(cutOff);
    aedes.publish(
      {
        cmd: 'publish',
        topic: CONTROL_RESPONSE_TOPIC,
        payload: JSON.stringify(response),
        qos: 0,
        dup: false,
        retain: false,
      },
      () => undefined,
    );
  };
  return new Promise((resolve) => {
    aedes.subscribe(
      CONTROL_TOPIC,
      ({ payload }, done) => {
        answer(Buffer.from(payload));
        done();
      },
      resolve,
    );
  });
}
