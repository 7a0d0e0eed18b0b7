import { and, desc, eq } from 'drizzle-orm';
import {
  found,
  onlyRow,
  staffRefusal,
  wrongField,
  type Platform,
  type Tx,
} from '../../../platform';
import { readEmail, readPhone } from '../riders/contact';
import type { SignIns } from '../sign-in/sign-ins';
import { staffMembers, type StaffMember } from '../tables';

type NewMember = Pick<StaffMember, 'email' | 'name' | 'role'>;

const isAdministrator = and(eq(staffMembers.role, 'admin'), eq(staffMembers.active, true));

export class Staff {
  constructor(
    private readonly platform: Platform,
    private readonly signIns: SignIns,
  ) {}

  async findActive(email: string): Promise<StaffMember | undefined> {
    const [member] = await this.platform.db
      .select()
      .from(staffMembers)
      .where(and(eq(staffMembers.email, email), eq(staffMembers.active, true)));
    return member;
  }

  async add({ email, name, role }: NewMember): Promise<StaffMember> {
    const { db, clock } = this.platform;
    const [member] = await db
      .insert(staffMembers)
      .values({ email: readEmail(email), name, role, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (member) return member;
    throw wrongField(409, 'staff_exists', 'email', 'A member of staff already has this email');
  }

  /** Someone who is already on the staff becomes an administrator, so this also undoes a lock-out. */
  createAdministrator(email: string, name: string): Promise<StaffMember> {
    return this.reinstate({ email, name, role: 'admin' });
  }

  /** Adds a member, or gives one who is known this role and their access back. */
  reinstate({ email, name, role }: NewMember): Promise<StaffMember> {
    const { db, clock } = this.platform;
    return db.transaction(async (tx) => {
      const rows = await tx
        .insert(staffMembers)
        .values({ email: readEmail(email), name, role, createdAt: clock.now() })
        .onConflictDoUpdate({ target: staffMembers.email, set: { role, active: true } })
        .returning();
      return this.announce(tx, onlyRow(rows));
    });
  }

  changeAccess(
    id: string,
    { role, phone, ...flags }: Partial<Pick<StaffMember, 'role' | 'active' | 'isOnCall' | 'phone'>>,
  ): Promise<StaffMember> {
    return this.platform.db.transaction(async (tx) => {
      // Locked, so that two administrators cannot each remove the other.
      await tx
        .select()
        .from(staffMembers)
        .where(isAdministrator)
        .orderBy(staffMembers.id)
        .for('no key update');
      const [member] = await tx
        .update(staffMembers)
        .set({ role: role ?? staffMembers.role, phone: phone && readPhone(phone), ...flags })
        .where(eq(staffMembers.id, id))
        .returning();
      if ((await tx.$count(staffMembers, isAdministrator)) === 0) {
        throw staffRefusal(409, 'last_administrator', 'Make someone else an administrator first');
      }
      return this.announce(tx, found(member));
    });
  }

  private async announce(tx: Tx, member: StaffMember): Promise<StaffMember> {
    await this.signIns.followAccess(tx, member);
    return member;
  }
}

export function addStaffRoutes({ db, http }: Platform, staff: Staff): void {
  http.route('GET /ops/me', async ({ staffId }) =>
    onlyRow(await db.select().from(staffMembers).where(eq(staffMembers.id, staffId))),
  );
  http.route('GET /ops/staff', async () => ({
    items: await db.select().from(staffMembers).orderBy(desc(staffMembers.id)),
  }));
  http.route('POST /ops/staff', ({ body }) => staff.add(body));
  http.route('PATCH /ops/staff/:id', ({ params, body }) => staff.changeAccess(params.id, body));
}
