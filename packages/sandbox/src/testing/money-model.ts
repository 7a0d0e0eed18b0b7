// The money rules, written a second time as plainly as possible and sharing no code with the server.

export interface ModelFare {
  credit: number;
  card: number;
  owed: number;
  refundable: number;
}

const MINIMUM = 50;
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** One rider's euros, at €0.50 + €0.33 a minute and €0.15 paused. Times are in seconds. */
export class MoneyModel {
  credit = 0;
  /** What Stripe took, less what it gave back. */
  cardTotal = 0;
  cardDeclines = false;
  private readonly bills: ModelFare[] = [];
  private owedIsDebt = false;
  private passes: { from: number; to: number }[] = [];

  get debt(): number {
    return this.owedIsDebt ? this.owed : 0;
  }

  get carried(): number {
    return this.owed - this.debt;
  }

  private get owed(): number {
    return sum(this.bills.map((bill) => bill.owed));
  }

  hasPassAt(second: number): boolean {
    return this.passes.some(({ from, to }) => from <= second && second < to);
  }

  /** `legs` are lengths of time, riding and paused by turns. */
  priceRide(start: number, legs: number[]): number {
    const billed = { riding: 0, paused: 0 };
    let second = start;
    legs.forEach((length, index) => {
      for (const end = second + length; second < end; second++) {
        if (!this.hasPassAt(second)) billed[index % 2 === 0 ? 'riding' : 'paused']++;
      }
    });
    const unlock = this.hasPassAt(start) ? 0 : 50;
    return unlock + Math.ceil(billed.riding / 60) * 33 + Math.ceil(billed.paused / 60) * 15;
  }

  payFare(cost: number): ModelFare {
    const fare = this.addBill(cost);
    if (cost > 0) this.spendCredit([fare, ...this.bills]);
    if (fare.owed > 0 && this.owed >= MINIMUM) {
      if (this.cardDeclines) this.owedIsDebt = true;
      else this.chargeAllOwed();
    }
    return fare;
  }

  // Each of these gives false for a refusal, and has then changed nothing.

  buyPack(price: number, bonus: number): boolean {
    if (this.cardDeclines) return false;
    this.cardTotal += price;
    if (!this.owedIsDebt) this.chargeAllOwed();
    this.addCredit(price + bonus);
    return true;
  }

  buyPass(now: number, hours: number, price: number): boolean {
    const short = Math.max(0, price - this.credit);
    const needsCard = short > 0 && short + this.carried >= MINIMUM;
    if (this.debt > 0 || (needsCard && this.cardDeclines)) return false;
    this.spendCredit([this.addBill(price)]);
    if (needsCard) this.chargeAllOwed();
    const from = Math.max(now, ...this.passes.map(({ to }) => to));
    this.passes.push({ from, to: from + hours * 3600 });
    return true;
  }

  /** A cancelled purchase's charge comes back, less the carried cents that it collected. */
  returnLateCharge(): void {
    if (!this.cardDeclines && !this.owedIsDebt) this.chargeAllOwed();
  }

  payDebt(): boolean {
    if (this.debt === 0) return true;
    if (!this.cardDeclines) this.chargeAllOwed();
    return !this.cardDeclines;
  }

  refund(fare: ModelFare, amount: number): boolean {
    if (amount > fare.refundable) return false;
    const dropped = Math.min(amount, fare.owed);
    const toCard = Math.min(amount - dropped, fare.card);
    const toCredit = amount - dropped - toCard;
    fare.refundable -= amount;
    fare.owed -= dropped;
    fare.card -= toCard;
    fare.credit -= toCredit;
    this.cardTotal -= toCard;
    this.addCredit(toCredit);
    return true;
  }

  addCredit(amount: number): void {
    this.credit += amount;
    if (this.owedIsDebt) this.spendCredit(this.bills);
    if (this.owed < MINIMUM) this.owedIsDebt = false;
  }

  private addBill(total: number): ModelFare {
    const bill = { credit: 0, card: 0, owed: total, refundable: total };
    this.bills.push(bill);
    return bill;
  }

  private spendCredit(bills: ModelFare[]): void {
    for (const bill of bills) {
      const spent = Math.min(this.credit, bill.owed);
      this.credit -= spent;
      bill.credit += spent;
      bill.owed -= spent;
    }
  }

  private chargeAllOwed(): void {
    this.cardTotal += this.owed;
    this.owedIsDebt = false;
    for (const bill of this.bills) Object.assign(bill, { card: bill.card + bill.owed, owed: 0 });
  }
}
