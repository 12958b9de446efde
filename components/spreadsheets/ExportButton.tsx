import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/ui/write-button';
import { useFileDownload } from '@/hooks/queries/downloads';
import { useToday } from '@/hooks/useNow';

const EXPORT_ROUTES = {
  finance: 'exportFinance',
  statements: 'exportStatements',
  payroll: 'exportPayroll',
  stock: 'exportStock',
  customers: 'exportCustomers',
} as const;

interface ExportButtonProps {
  kind: keyof typeof EXPORT_ROUTES;
  /** All of the user's branches when omitted. */
  branchId?: string;
  /** All months when omitted. */
  month?: string;
  className?: string;
}

export function ExportButton({ kind, branchId, month, className }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const fileName = `senlam-${t(`spreadsheets.fileNames.${kind}`)}-${month ?? today}.xlsx`;
  const download = useFileDownload(EXPORT_ROUTES[kind], fileName);
  return (
    <WriteButton
      variant="outline"
      icon={Download}
      label={t('spreadsheets.export')}
      mutation={download}
      onPress={() => download.mutate({ branchId, month })}
      className={className}
    />
  );
}
