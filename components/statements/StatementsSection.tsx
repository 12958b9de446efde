import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Percent from 'lucide-react-native/icons/percent';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectedBranchView } from '@/components/branches/SelectedBranchView';
import { Button } from '@/components/ui/button';
import { MonthStepper } from '@/components/ui/month-stepper';
import { ScrollBody } from '@/components/ui/screen';
import { ACCESS } from '@/contract/access';
import { getLatestClosableMonth } from '@/contract/rules/statements';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { MonthCloseSection } from './MonthCloseSection';
import { RoyaltiesSection } from './RoyaltiesSection';

/** The month close of the selected branch, or the royalties of all the user's branches. It scrolls itself. */
export function StatementsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAccess } = useAccess();
  const { branches, branchFilter } = useSelectedBranch();
  const latestMonth = getLatestClosableMonth(useNow());
  const [month, setMonth] = useState(latestMonth);

  const header = (
    <>
      <MonthStepper month={month} maxMonth={latestMonth} onChange={setMonth} />
      <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="link"
          icon={FileText}
          label={t('statements.all')}
          onPress={() => navigation.navigate('Statements', { branchId: branchFilter })}
        />
        {hasAccess(ACCESS.admin) && (
          <Button
            variant="link"
            icon={Percent}
            label={t('statements.terms.link')}
            onPress={() => navigation.navigate('FranchiseTerms')}
          />
        )}
      </View>
    </>
  );
  if (branches.length > 1 && !branchFilter) return <RoyaltiesSection month={month} header={header} />;
  return (
    <ScrollBody>
      {header}
      <SelectedBranchView>
        {(branch) => (
          <MonthCloseSection key={`${branch.id}:${month}`} period={{ branchId: branch.id, month }} />
        )}
      </SelectedBranchView>
    </ScrollBody>
  );
}
