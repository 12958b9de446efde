import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerDaySection } from '@/components/desk/CustomerDaySection';
import { TillSection } from '@/components/till/TillSection';
import { Screen } from '@/components/ui/screen';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/lib/navigation';
import { EMPTY_BILL_DRAFT, hasDraftInput } from '@/lib/till/bill-draft';

export function TillScreen({ route }: ScreenProps<'Till'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { branchId, customerId, date = today } = route.params;
  const [draft, setDraft] = useState(EMPTY_BILL_DRAFT);
  return (
    <Screen title={t('till.title')} isScrollable={false}>
      <TillSection
        branchId={branchId}
        customerId={customerId}
        header={<CustomerDaySection branchId={branchId} customerId={customerId} date={date} />}
        draft={draft}
        onDraftChange={setDraft}
      />
      <UnsavedChangesGuard hasUnsavedChanges={hasDraftInput(draft)} />
    </Screen>
  );
}
