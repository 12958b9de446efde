import type { NotificationKind } from '@/contract/routes/notifications';
import type { Language } from '@/contract/schemas';
import { type Sql, sql } from '@/server/db/sql';

export type NotificationTexts = Record<Language, { title: string; body: string }>;

export interface Recipient {
  id: string;
  language: Language;
  /** Null when the user has turned SMS off. */
  phone: string | null;
  /** Null unless the user has confirmed an address. */
  email: string | null;
}

/** Selects a `Recipient` for each user in the array `userIds` whose settings allow the notification `kind`. */
export function selectRecipients(userIds: Sql, kind: Sql): Sql {
  return sql`
    select u.id, u.language, s.email, case when s.sms_enabled is not false then u.phone end as phone
    from users u left join notification_settings s on s.user_id = u.id
    where u.id = any(${userIds}) and u.deleted_at is null and case ${kind}
      when 'promotion' then s.marketing_opted_in_at is not null
      else ${kind} <> all(coalesce(s.muted_kinds, '{}')) end`;
}

export interface Message {
  userIds: readonly string[];
  kind: NotificationKind;
  refId?: string;
  /** The branch to open the record in, where `refId` does not imply one. */
  branchId?: string;
  /** Required when `texts` names someone other than the reader, so that account deletion finds it. */
  subjectUserId?: string;
  texts: NotificationTexts;
}

/** A FROM clause with a row for each of `messages` (alias `message`) and each of its recipients (alias `recipient`). */
export function fromMessageRecipients(messages: readonly Message[]): Sql {
  // OFFSET keeps the subquery a lookup by id; PostgreSQL would otherwise join whole tables for 1,000 estimated rows.
  return sql`
    from json_to_recordset(${JSON.stringify(messages)}) as message (
      "userIds" uuid[], kind text, "refId" uuid, "branchId" uuid, "subjectUserId" uuid, texts jsonb)
    cross join lateral (${selectRecipients(sql`message."userIds"`, sql`message.kind`)} offset 0) recipient`;
}
