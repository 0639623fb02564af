import { eq, inArray, or, sql } from 'drizzle-orm';
import { firstRow, isAnyOf, prepared } from '../database/prepared.js';
import { identities, signInCodes, users } from '../database/schema/accounts.js';

const NEXT_CHANGE = { changeNumber: sql`${users.changeNumber} + 1` };

const isGivenUser = eq(users.id, sql.placeholder('id'));

const lockAndCount = prepared('lock users', (db) =>
    db
        .update(users)
        .set(NEXT_CHANGE)
        .where(
            inArray(
                users.id,
                db
                    .select({ id: users.id })
                    .from(users)
                    .where(isAnyOf(users.id, sql.placeholder('ids')))
                    .orderBy(users.id)
                    .for('no key update'),
            ),
        )
        .returning({ id: users.id, timeZone: users.timeZone }),
);

/**
 * The first step of a transaction: locks every user that it affects, in one order so that two
 * can't deadlock, and moves each one's change counter on. Returns those that still exist.
 */
export const lockUsers = (db, ids) => lockAndCount(db, { ids });

/** Locks a coach and those whom `listIds` names, also any who came while this waited for the coach. */
export const lockCoachWith = async (db, coachId, listIds) => {
    await lockUsers(db, [coachId, ...(await listIds())]);
    return lockUsers(db, [coachId, ...(await listIds())]);
};

const selectUser = prepared('find user', (db) => db.select().from(users).where(isGivenUser));

export const findUser = (db, id) => firstRow(selectUser(db, { id }));

/** The account can't be erased before the transaction ends. */
export const findUserBySubject = async (db, subject) => {
    const [row] = await db
        .select({ user: users })
        .from(identities)
        .innerJoin(users, eq(users.id, identities.userId))
        .where(eq(identities.subject, subject))
        .for('key share', { of: users });
    return row?.user;
};

/** Before an account exists there is no row to lock. */
export const lockSubject = (db, subject) =>
    db.execute(sql`select pg_advisory_xact_lock(hashtext(${subject}))`);

export const insertUser = (db, fields) => firstRow(db.insert(users).values(fields).returning());

export const linkSubjects = (db, userId, subjects) =>
    db
        .insert(identities)
        .values(subjects.map((subject) => ({ subject, userId })))
        .onConflictDoNothing();

export const updateUser = (db, id, { notifications = {}, ...fields }) =>
    firstRow(
        db
            .update(users)
            .set({
                ...fields,
                notifications: sql`${users.notifications} || ${JSON.stringify(notifications)}`,
            })
            .where(eq(users.id, id))
            .returning(),
    );

/** Every other table follows by its foreign key. */
export const eraseUser = async (db, { id, email, phone }) => {
    await db
        .delete(signInCodes)
        .where(or(eq(signInCodes.email, email), eq(signInCodes.phone, phone)));
    await db.delete(users).where(eq(users.id, id));
};
