import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { SelectField, TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { ListRow } from '@/components/ui/list-row';
import { ACCESS } from '@/contract/access';
import { routes } from '@/contract/routes';
import type { BankAccount } from '@/contract/routes/till';
import { useSetBankAccount, useTillSettings } from '@/hooks/queries/till';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { joinDetails } from '@/lib/format';
import { BANK_OPTIONS, findBankName } from '@/lib/till/viet-qr';

const EMPTY_ACCOUNT: BankAccount = { bankBin: '', accountNumber: '', accountName: '' };

interface BankAccountSheetProps {
  branchId: string;
  account: BankAccount;
  onClose(): void;
}

function BankAccountSheet({ branchId, account, onClose }: BankAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.setBankAccount.input, { branchId, ...account });
  const setBankAccount = useSetBankAccount();
  const inputProps = { autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <FormSheet
      title={t('till.bank.title')}
      form={form}
      mutation={setBankAccount}
      onSubmit={setBankAccount.mutate}
      onClose={onClose}
    >
      <SelectField control={form.control} name="bankBin" label={t('till.bank.bank')} options={BANK_OPTIONS} />
      <TextField
        control={form.control}
        name="accountNumber"
        label={t('till.bank.accountNumber')}
        inputProps={inputProps}
      />
      <TextField
        control={form.control}
        name="accountName"
        label={t('till.bank.accountName')}
        inputProps={inputProps}
      />
    </FormSheet>
  );
}

/** Shows and edits the branch's bank account. Renders nothing for a receptionist. */
export function BankAccountRow({ branchId }: { branchId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  const sheet = useDisclosure();
  const settings = useTillSettings({ branchId }).data;
  if (!settings || !hasAccess(ACCESS.manager, branchId)) return null;

  const account = settings.bankAccount;
  return (
    <Card className="gap-0 py-1">
      <ListRow
        icon={Landmark}
        title={t('till.bank.title')}
        subtitle={
          account ? joinDetails(findBankName(account.bankBin), account.accountNumber) : t('till.bank.notSet')
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BankAccountSheet branchId={branchId} account={account ?? EMPTY_ACCOUNT} onClose={sheet.close} />
      )}
    </Card>
  );
}
