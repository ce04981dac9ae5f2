import { i18n } from '../../../i18n';

export function formatStock(stock: number): string {
  return stock === 0 ? i18n.t('rewards.soldOut') : i18n.t('rewards.stockLeft', { count: stock });
}
