import type { PaymentOutcome, Reservation, Trip } from '@scooter/core/api';
import { standingAt } from '@scooter/sandbox/testing/ride';
import type { Dice } from '../shared/dice';
import { succeeded, type Phone } from '../shared/phone';
import { Shopper } from '../shared/shopper';
import { Ride, type Traveller } from './ride';
import type { World } from './world';

export interface Identity {
  userId: string;
  phone: Phone;
  /** The support desk, which this rider can call. */
  desk: Phone;
  dice: Dice;
}

/** A rider's days: ride after ride, with shopping, debts and calls to support in between. */
export class Citizen implements Traveller {
  readonly phone: Phone;
  readonly desk: Phone;
  readonly dice: Dice;
  private readonly shopper: Shopper;

  constructor(
    private readonly world: World,
    private readonly identity: Identity,
  ) {
    ({ phone: this.phone, desk: this.desk, dice: this.dice } = identity);
    this.shopper = new Shopper(world, identity);
  }

  /** Or until they have deleted their account. */
  async liveUntil(isOver: () => boolean): Promise<void> {
    while (!isOver()) {
      const reservation = await this.reserve();
      const trip = reservation && (await this.slideToStart(reservation));
      if (trip) await this.ride(trip);
      else await this.world.rounds.next();
      if (this.dice.chance(0.01) && (await this.leave())) return;
    }
  }

  async browse(): Promise<void> {
    const { dice, shopper } = this;
    // An outage leaves purchases open, which is where they can go wrong.
    const zeal = this.world.stripe.faults.outage ? 25 : 1;
    if (dice.chance(0.025 * zeal)) await this.seeThrough(await shopper.buyPack());
    if (dice.chance(0.002 * zeal)) await this.seeThrough(await shopper.buyPass());
    if (dice.chance(0.015 * zeal)) await this.seeThrough(await shopper.book());
    if (dice.chance(0.01)) await shopper.cancelOpenPurchases();
    if (dice.chance(0.2)) await shopper.cancelBooking();
    if (dice.chance(0.015)) await shopper.redeem();
  }

  /** Some buy again what is not yet paid, and some cancel it while their bank answers. */
  private async seeThrough(first: PaymentOutcome | null): Promise<void> {
    if (!first || first.status === 'succeeded') return;
    const { dice, shopper } = this;
    const buysAgain = dice.chance(0.5);
    if (buysAgain) this.world.tally.add('open purchases bought again');
    const payment = buysAgain ? await shopper.buyAgain() : first;
    await Promise.all([
      dice.chance(0.4) && shopper.cancelOpenPurchases(),
      this.answerBank(payment),
    ]);
  }

  /** Calls off what they can, and asks for deletion at once. */
  private async leave(): Promise<boolean> {
    const { rounds, tally, promises } = this.world;
    // The last ride is checked between rounds, and needs its traces.
    await rounds.next();
    await this.shopper.cancelOpenPurchases();
    await this.shopper.cancelBooking();
    const reply = await this.phone.send('DELETE /me');
    if (succeeded(reply)) promises.deletedRiders.add(this.identity.userId);
    else tally.add(`deletion refused: ${reply.body.code}`);
    return succeeded(reply);
  }

  /** Now and then from two phones at once, each after another vehicle. */
  private async reserve(): Promise<Reservation | undefined> {
    const { street, tally } = this.world;
    const wanted = [street.choose(this.dice), this.dice.chance(0.02) && street.choose(this.dice)];
    const replies = await Promise.all(
      wanted
        .flatMap((vehicle) => vehicle || [])
        .map(({ id }) => this.phone.send('POST /reservations', { body: { vehicleId: id } })),
    );
    for (const { body } of replies) if (body.code) tally.add(`reservation refused: ${body.code}`);
    if (replies.some(({ body }) => body.code === 'debt')) await this.clearDebt();
    return replies.find(succeeded)?.body;
  }

  private async slideToStart({ id, vehicle }: Reservation): Promise<Trip | undefined> {
    const { phone, dice } = this;
    if (dice.chance(0.02)) await this.world.rounds.next();
    if (dice.chance(0.003)) return undefined;
    const position = standingAt(this.world.street.positionOf(vehicle.id));
    const [slid] = await Promise.all([
      phone.send('POST /trips', { body: { reservationId: id, position } }),
      dice.chance(0.02) && phone.send('DELETE /reservations/:id', { params: { id } }),
    ]);
    if (succeeded(slid)) return slid.body;
    this.world.tally.add(`slide refused: ${slid.body.code}`);
    await phone.send('DELETE /reservations/:id', { params: { id } });
    return undefined;
  }

  private async ride(starting: Trip): Promise<void> {
    const { tally, promises } = this.world;
    const { id, startAt, costCents, endReason } = await new Ride(this.world, this, starting).take();
    promises.trips.set(id, { startAt, costCents });
    tally.add(`ended: ${endReason}`);
    if (startAt) tally.add('trips');
    if (costCents > 0 && this.dice.chance(0.01)) {
      const body = { amountCents: this.dice.between(1, costCents) };
      await this.desk.send('POST /ops/trips/:id/refund', { params: { id }, body });
    }
  }

  private async clearDebt(): Promise<void> {
    const reply = await this.phone.send('POST /wallet/debt/pay', { body: {} });
    if (succeeded(reply)) return this.answerBank(reply.body);
    const { desk, userId } = this.identity;
    const params = { id: userId };
    const body = { currency: 'EUR', reason: 'The card does not work' } as const;
    await (this.dice.chance(0.3)
      ? desk.send('POST /ops/riders/:id/waive-debt', { params, body })
      : desk.send('POST /ops/riders/:id/goodwill', {
          params,
          body: { ...body, amountCents: 2000 },
        }));
  }

  /** Passes the 3-D Secure check, fails it, or walks away from it. */
  private async answerBank(payment: PaymentOutcome | null): Promise<void> {
    const { stripe, tally } = this.world;
    if (!payment?.action || !payment.paymentId || this.dice.chance(0.1)) return;
    tally.add('3-D Secure checks');
    try {
      stripe.authenticate({ ...payment.action, approve: this.dice.chance(0.85) });
    } catch {
      // The server has cancelled the payment meanwhile, and the sheet says so.
      return;
    }
    await this.phone.send('POST /payments/:id/retry', { params: { id: payment.paymentId } });
  }
}
