import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useShareDownload } from '../../hooks/useShareDownload';
import { colors } from '../../theme';
import { toIsraelDate } from '../../utils/dates';

// Years of tracks are tens of megabytes.
const DOWNLOAD_TIMEOUT_MS = 300_000;

export default function ExportRow() {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const [isExporting, setIsExporting] = useState(false);

  const handleExport = async () => {
    setIsExporting(true);
    await shareDownload({
      url: '/me/export',
      fileName: `dahara-${toIsraelDate()}.json`,
      mimeType: 'application/json',
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    setIsExporting(false);
  };

  return (
    <ListRow
      leading={<IconTile icon="download-outline" tone="blue" />}
      title={t('account.export.title')}
      subtitle={t(isExporting ? 'account.export.preparing' : 'account.export.hint')}
      trailing={isExporting ? <ActivityIndicator color={colors.accentText} /> : undefined}
      onPress={isExporting ? undefined : handleExport}
    />
  );
}
