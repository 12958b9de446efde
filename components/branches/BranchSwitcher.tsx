import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { OptionSheet, type SelectOption } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import type { Actor } from '@/contract/access';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { selectBranch } from '@/stores/useBranchStore';

interface BranchSwitcherProps {
  actors?: readonly Actor[];
  /** Offers "all my branches", for a screen that reads `branchFilter`. */
  allowsAll?: boolean;
}

/** A screen's `subtitle`: names the selected branch and, for someone with several, changes it. */
export function BranchSwitcher({ actors, allowsAll }: BranchSwitcherProps): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { branches, branch, branchFilter } = useSelectedBranch(actors);
  if (!branch) return null;
  if (branches.length === 1)
    return (
      <Text variant="label" tone="link">
        {branch.name}
      </Text>
    );

  const allOption = { value: null, label: t('common.branch.allMine') };
  const options: SelectOption<string | null>[] = branches.map(({ id, name, city }) => ({
    value: id,
    label: name,
    description: city,
  }));
  const selected = allowsAll && !branchFilter ? allOption : { value: branch.id, label: branch.name };
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('common.branch.label')}: ${selected.label}`}
        onPress={sheet.open}
        className="-my-3 min-h-11 max-w-full flex-row items-center gap-1 self-start active:opacity-70"
      >
        <Text variant="label" tone="link" numberOfLines={1} className="shrink">
          {selected.label}
        </Text>
        <Icon icon={ChevronDown} color="link" size={16} />
      </Pressable>
      {sheet.isOpen && (
        <OptionSheet
          label={t('common.branch.label')}
          options={allowsAll ? [allOption, ...options] : options}
          value={selected.value}
          onChange={selectBranch}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
