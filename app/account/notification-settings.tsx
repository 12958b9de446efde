import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailRow } from '@/components/inbox/EmailRow';
import { RowGroup } from '@/components/ui/card';
import { InlineError } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { ACCESS, type Actor } from '@/contract/access';
import type { RouteInput } from '@/contract/routes';
import type { NotificationSettings, OptOutKind } from '@/contract/routes/notifications';
import { QUIET_HOURS } from '@/contract/rules/quiet-hours';
import { formatDateTime } from '@/contract/rules/time';
import { useNotificationSettings, useUpdateNotificationSettings } from '@/hooks/queries/notifications';
import { useAccess } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError } from '@/lib/api/errors';

type SettingsChanges = RouteInput<'updateNotificationSettings'>;

const CUSTOMER_KINDS: OptOutKind[] = [
  'appointment',
  'reminder',
  'waitlist',
  'course',
  'order',
  'bill',
  'points',
];

const WORK_KINDS: { kind: OptOutKind; actors: readonly Actor[] }[] = [
  { kind: 'news', actors: ['employee', 'partner'] },
  { kind: 'leave', actors: ACCESS.employee },
  { kind: 'payslip', actors: ACCESS.employee },
  { kind: 'handover', actors: ACCESS.desk },
  { kind: 'leave_approval', actors: ACCESS.manager },
  { kind: 'stock', actors: ACCESS.manager },
  { kind: 'statement', actors: ACCESS.owner },
];

function SettingsForm({ settings }: { settings: NotificationSettings }): ReactElement {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  const isOnline = useIsOnline();
  const updateSettings = useUpdateNotificationSettings();
  // A switch shows its new value at once, and returns to the saved one if saving fails.
  const [changes, setChanges] = useState<SettingsChanges>({});

  const { email, emailAvailable, marketingOptedInAt } = settings;
  const { mutedKinds, smsEnabled, marketingOptIn } = {
    ...settings,
    marketingOptIn: marketingOptedInAt !== null,
    ...changes,
  };
  const workKinds = WORK_KINDS.filter(({ actors }) => hasAccess(actors)).map(({ kind }) => kind);

  function saveChange(change: SettingsChanges): void {
    const allChanges = { ...changes, ...change };
    setChanges(allChanges);
    updateSettings.mutate(allChanges, { onError: () => setChanges({}) });
  }

  function renderKindSwitch(kind: OptOutKind): ReactElement {
    const otherMutedKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    return (
      <SwitchRow
        key={kind}
        label={t(`inbox.kinds.${kind}`)}
        value={!mutedKinds.includes(kind)}
        onChange={(isOn) => saveChange({ mutedKinds: isOn ? otherMutedKinds : [...otherMutedKinds, kind] })}
        isDisabled={!isOnline}
      />
    );
  }

  return (
    <Screen
      title={t('account.links.NotificationSettings')}
      footer={updateSettings.error && <InlineError message={describeError(updateSettings.error)} />}
    >
      <RowGroup>
        <SwitchRow
          label={t('inbox.settings.sms')}
          description={t('inbox.settings.smsHint', QUIET_HOURS)}
          value={smsEnabled}
          onChange={(isOn) => saveChange({ smsEnabled: isOn })}
          isDisabled={!isOnline}
        />
        <SwitchRow
          label={t('inbox.settings.marketing')}
          description={
            marketingOptIn && marketingOptedInAt
              ? t('inbox.settings.marketingAgreedAt', { time: formatDateTime(marketingOptedInAt) })
              : t('inbox.settings.marketingHint')
          }
          value={marketingOptIn}
          onChange={(isOn) => saveChange({ marketingOptIn: isOn })}
          isDisabled={!isOnline}
        />
        {(emailAvailable || email !== null) && <EmailRow email={email} />}
      </RowGroup>
      {workKinds.length > 0 && (
        <Section title={t('inbox.settings.work')}>
          <RowGroup>{workKinds.map(renderKindSwitch)}</RowGroup>
        </Section>
      )}
      <Section title={t('inbox.settings.visits')}>
        <RowGroup>{CUSTOMER_KINDS.map(renderKindSwitch)}</RowGroup>
      </Section>
      <Text variant="caption">{t('inbox.settings.mutedHint')}</Text>
    </Screen>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('account.links.NotificationSettings')} query={useNotificationSettings({})}>
      {(settings) => <SettingsForm settings={settings} />}
    </QueryScreen>
  );
}
