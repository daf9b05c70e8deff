import type { PartnerListQuery } from '@superapp/domain/contract/admin-partners.ts';
import type { RouteQuery } from '@superapp/domain/contract/index.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import { getRangeBounds } from '@superapp/domain/date-range.ts';
import { SETTLEMENT_AUDIT_ACTIONS } from '@superapp/domain/enums.ts';
import { formatDecimalAmount } from '@superapp/domain/money.ts';
import { isSettlementKind } from '@superapp/domain/settlement.ts';
import type { ServerContext } from '../../../context.ts';
import type { RawResponse } from '../../../http/route-handlers.ts';
import { createCsvResponse, formatCsvTimestamp } from '../../../spreadsheets/write-csv.ts';
import { selectAuditRows } from '../audit-log.ts';
import { listAdminCouriers, listAdminMerchants } from '../partners/partner-queries.ts';

const EXPORT_PAGE_SIZE = 1000;

const TEXTS = {
  en: {
    balanceHeader: ['Type', 'Name', 'Contact or code', 'Currency', 'Balance', 'Cash held'],
    settlementHeader: ['Date', 'Movement', 'Type', 'Name', 'Currency', 'Amount', 'Reference', 'Recorded by'],
    merchant: 'Merchant',
    courier: 'Courier',
    payout: 'Payout',
    debt_collection: 'Debt collected',
    float_issue: 'Float issued',
    cash_remittance: 'Cash remitted',
    payout_reversed: 'Payout reversed',
    debt_collection_reversed: 'Debt collection reversed',
    float_issue_reversed: 'Float reversed',
    cash_remittance_reversed: 'Cash remittance reversed',
  },
  es: {
    balanceHeader: ['Tipo', 'Nombre', 'Contacto o código', 'Moneda', 'Saldo', 'Efectivo en mano'],
    settlementHeader: ['Fecha', 'Movimiento', 'Tipo', 'Nombre', 'Moneda', 'Monto', 'Referencia', 'Registrado por'],
    merchant: 'Comercio',
    courier: 'Repartidor',
    payout: 'Pago',
    debt_collection: 'Deuda cobrada',
    float_issue: 'Fondo entregado',
    cash_remittance: 'Efectivo recibido',
    payout_reversed: 'Pago anulado',
    debt_collection_reversed: 'Cobro de deuda anulado',
    float_issue_reversed: 'Entrega de fondo anulada',
    cash_remittance_reversed: 'Recepción de efectivo anulada',
  },
};

async function fetchAllPages<Item>(
  context: ServerContext,
  country: CountryCode,
  fetchPage: (context: ServerContext, query: PartnerListQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Item> = await fetchPage(context, { country, isUnsettled: true, cursor, limit: EXPORT_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export async function exportBalances(
  context: ServerContext,
  { country, language }: RouteQuery<'GET /admin/balances/export'>,
): Promise<RawResponse> {
  const texts = TEXTS[language];
  const { currency } = getCountry(country);
  const merchants = await fetchAllPages(context, country, listAdminMerchants);
  const couriers = await fetchAllPages(context, country, listAdminCouriers);
  return createCsvResponse(`balances-${country}.csv`, [
    texts.balanceHeader,
    ...merchants.map(({ name, payCode, balance }) => [
      texts.merchant,
      name,
      payCode,
      currency,
      formatDecimalAmount(balance),
      null,
    ]),
    ...couriers.map(({ name, phone, email, balance, cashBalance }) => [
      texts.courier,
      name,
      phone ?? email,
      currency,
      formatDecimalAmount(balance),
      formatDecimalAmount(cashBalance),
    ]),
  ]);
}

export async function exportSettlements(
  { db }: ServerContext,
  query: RouteQuery<'GET /admin/settlements/export'>,
): Promise<RawResponse> {
  const { country } = query;
  const texts = TEXTS[query.language];
  const { startsAt, endsAt } = getRangeBounds(query, country);
  const entries = await selectAuditRows(db)
    .where('country', '=', country)
    .where('action', 'in', SETTLEMENT_AUDIT_ACTIONS)
    .where('createdAt', '>=', startsAt)
    .where('createdAt', '<', endsAt)
    .orderBy('sequence')
    .$narrowType<{ action: (typeof SETTLEMENT_AUDIT_ACTIONS)[number] }>()
    .execute();
  return createCsvResponse(`settlements-${country}.csv`, [
    texts.settlementHeader,
    ...entries.map((entry) => [
      formatCsvTimestamp(entry.createdAt, country),
      texts[entry.action],
      entry.merchantId ? texts.merchant : texts.courier,
      entry.label ?? entry.userName,
      getCountry(country).currency,
      formatDecimalAmount((isSettlementKind(entry.action) ? 1 : -1) * (entry.amount ?? 0)),
      entry.note,
      entry.adminName,
    ]),
  ]);
}
