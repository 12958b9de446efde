import { ApiError } from '@/contract/api-error';
import { type Address, type addressesRoutes, MAX_SAVED_ADDRESSES } from '@/contract/routes/addresses';
import { queryPage } from '@/server/db/pagination';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { lockActiveUser } from '../people/users';

const ADDRESS_COLUMNS = sql`id, recipient_name, recipient_phone, address_text`;

export const addressHandlers: Handlers<typeof addressesRoutes> = {
  listMyAddresses: ({ db, scope, input }) =>
    queryPage<Address>(db, sql`select ${ADDRESS_COLUMNS} from addresses where user_id = ${scope.userId}`, {
      ...input,
      sortBy: 'id',
      order: 'desc',
    }),

  async createAddress({ tx, scope: { userId }, input }) {
    await lockActiveUser(tx, userId);
    const { count } = await tx.queryRow<{ count: number }>(
      sql`select count(*) from addresses where user_id = ${userId}`,
    );
    if (count >= MAX_SAVED_ADDRESSES)
      throw new ApiError('too_many_addresses', { limit: MAX_SAVED_ADDRESSES });
    tx.markStale(['addresses'], { userIds: [userId] });
    return tx.queryRow(
      sql`insert into addresses ${toInsertValues({ ...input, userId })} returning ${ADDRESS_COLUMNS}`,
    );
  },

  updateAddress({ tx, scope: { userId }, input: { id, ...fields } }) {
    tx.markStale(['addresses'], { userIds: [userId] });
    return tx.queryRow(sql`
      update addresses set ${toAssignments(fields)} where id = ${id} and user_id = ${userId}
      returning ${ADDRESS_COLUMNS}`);
  },

  async deleteAddress({ tx, scope: { userId }, input }) {
    await tx.queryRow(sql`delete from addresses where id = ${input.id} and user_id = ${userId} returning id`);
    tx.markStale(['addresses'], { userIds: [userId] });
    return {};
  },
};
