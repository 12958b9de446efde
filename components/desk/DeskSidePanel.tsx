import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TillSection } from '@/components/till/TillSection';
import { EmptyState } from '@/components/ui/empty-state';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { type BillDraft, EMPTY_BILL_DRAFT, hasDraftInput } from '@/lib/till/bill-draft';
import { CustomerDaySection } from './CustomerDaySection';

interface DeskSidePanelProps {
  branchId: string;
  customerId: string | undefined;
  date: string;
}

/** The bill beside the board on a tablet. Each customer's draft is kept while the desk serves another. */
export function DeskSidePanel({ branchId, customerId, date }: DeskSidePanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [draftsByCustomerId, setDraftsByCustomerId] = useState<Record<string, BillDraft>>({});

  return (
    <View
      role="region"
      aria-label={t('till.title')}
      className="w-[400px] border-l border-divider bg-card"
      style={{ paddingTop: insets.top + 4, paddingBottom: insets.bottom, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'center' }}>
        {customerId ? (
          <TillSection
            key={customerId}
            branchId={branchId}
            customerId={customerId}
            header={<CustomerDaySection branchId={branchId} customerId={customerId} date={date} />}
            draft={draftsByCustomerId[customerId] ?? EMPTY_BILL_DRAFT}
            onDraftChange={(draft) => setDraftsByCustomerId((drafts) => ({ ...drafts, [customerId]: draft }))}
          />
        ) : (
          <EmptyState
            icon={ReceiptText}
            title={t('desk.noCustomer')}
            description={t('desk.noCustomerHint')}
          />
        )}
      </KeyboardAvoidingView>
      <UnsavedChangesGuard hasUnsavedChanges={Object.values(draftsByCustomerId).some(hasDraftInput)} />
    </View>
  );
}
