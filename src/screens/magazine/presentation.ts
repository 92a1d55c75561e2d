import type { ArticleSummary } from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

export function describeArticle({ publishedAt, readingMinutes, videoId }: ArticleSummary): string {
  return joinDetails(
    publishedAt && formatDay(publishedAt),
    i18n.t('magazine.readingTime', { count: readingMinutes }),
    videoId && i18n.t('common.media.video'),
  );
}
