import { zArticleCategory } from '../../api/generated/schemas/zod.gen';
import { i18n } from '../../i18n';

export function getCategoryChoices() {
  return zArticleCategory.options.map((value) => ({
    value,
    label: i18n.t(`magazine.categories.${value}`),
  }));
}
