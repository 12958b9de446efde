import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui/select';
import { useBranches } from '@/hooks/queries/catalog';
import { joinDetails } from '@/lib/format';

interface BranchSelectProps {
  branchId: string;
  onChange(branchId: string): void;
}

/** Picks any open branch of the chain. */
export function BranchSelect({ branchId, onChange }: BranchSelectProps): ReactElement {
  const { t } = useTranslation();
  const options = (useBranches({}).data ?? []).map(({ id, name, addressText, city }) => ({
    value: id,
    label: name,
    description: joinDetails(addressText, city),
  }));
  return (
    <Select
      label={t('common.branch.label')}
      icon={MapPin}
      options={options}
      value={branchId}
      onChange={onChange}
    />
  );
}
