import type { NotificationKind } from '@/contract/routes/notifications';
import type { Language } from '@/contract/schemas';
import { matchAnyId, type Sql, sql } from '@/server/db/sql';

export interface Recipient {
  id: string;
  language: Language;
  /** Null when the user has turned SMS off. */
  phone: string | null;
  /** Null unless the user has confirmed an address. */
  email: string | null;
}

/** Selects a `Recipient` for each of `userIds` whose settings allow `kind`. */
export function selectRecipients(userIds: readonly string[], kind: NotificationKind): Sql {
  const isKindAllowed =
    kind === 'promotion'
      ? sql`s.marketing_opted_in_at is not null`
      : sql`${kind} <> all(coalesce(s.muted_kinds, '{}'))`;
  return sql`
    select u.id, u.language, s.email, case when s.sms_enabled is not false then u.phone end as phone
    from users u left join notification_settings s on s.user_id = u.id
    where ${matchAnyId(sql`u.id`, userIds)} and u.deleted_at is null and ${isKindAllowed}`;
}
