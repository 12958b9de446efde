import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { NumberField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { routes } from '@/contract/routes';
import type { InvestorShare } from '@/contract/routes/franchise-terms';
import { useSetInvestorShare } from '@/hooks/queries/statements';
import { useSchemaForm } from '@/hooks/useSchemaForm';

function InvestorShareSheet({ share, onClose }: { share: InvestorShare; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { branchId, investorId, investorName, percent } = share;
  const form = useSchemaForm(routes.setInvestorShare.input, {
    branchId,
    investorId,
    percent: percent || undefined,
  });
  const setShare = useSetInvestorShare();
  return (
    <FormSheet
      title={investorName}
      form={form}
      mutation={setShare}
      onSubmit={setShare.mutate}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="percent"
        kind="percent"
        label={t('statements.terms.share')}
        hint={t('statements.terms.shareHint')}
      />
    </FormSheet>
  );
}

export function InvestorSharesSection({ shares }: { shares: InvestorShare[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editedShare, setEditedShare] = useState<InvestorShare | null>(null);
  return (
    <Section title={t('statements.terms.investors')}>
      <RowGroup>
        {shares.map((share) => (
          <ListRow
            key={share.investorId}
            leading={<Avatar name={share.investorName} />}
            title={share.investorName}
            subtitle={
              share.percent > 0
                ? t('statements.terms.shareOfProfit', { percent: share.percent })
                : t('statements.terms.noShare')
            }
            onPress={() => setEditedShare(share)}
          />
        ))}
        {shares.length === 0 && (
          <EmptyState
            icon={Users}
            title={t('statements.terms.noInvestors')}
            action={{ label: t('statements.terms.grantRole'), onPress: () => navigation.navigate('Roles') }}
          />
        )}
      </RowGroup>
      {editedShare && <InvestorShareSheet share={editedShare} onClose={() => setEditedShare(null)} />}
    </Section>
  );
}
