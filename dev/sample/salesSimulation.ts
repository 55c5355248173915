import type { Simulation } from './simulationState';
import * as domain from '@/domain';
import type { IsoDate } from '@/lib/calendar';

/** Saves a new sale without scanning the earlier ones, which keeps building a large dataset linear. */
const appendSale: typeof domain.saveSale = (tables, input, context) => {
  const next = domain.saveSale({ ...tables, sales: [] }, input, context);
  return { ...next, sales: tables.sales.concat(next.sales) };
};

/** Records ten sales: online orders, sometimes a wholesale order or a refund, and a market day with its booth fee. */
export function simulateSales(
  { random, getTables, runCommand }: Simulation,
  cycle: number,
  getDate: (ratio: number) => IsoDate,
) {
  const { generateId, generateInteger, pickItem } = random;
  const pickOutlet = (channel: domain.SaleChannel) =>
    pickItem(getTables().outlets.filter((outlet) => outlet.channel === channel));

  function recordSale(
    outlet: domain.Outlet,
    date: IsoDate,
    quantities: number[],
    fields: Partial<domain.Sale>,
  ): string {
    const tables = getTables();
    const recipes = tables.recipes.filter(
      ({ id }) => domain.countAvailableUnits(tables, id, date) >= Math.max(...quantities),
    );
    // The lower of two draws makes the first recipes the best sellers.
    const takeRecipes = () =>
      recipes.splice(
        Math.min(generateInteger(0, recipes.length - 1), generateInteger(0, recipes.length - 1)),
        1,
      );
    const products = quantities.flatMap((qty) =>
      takeRecipes().map(({ id }) => ({
        recipeId: id,
        qty,
        unitPrice: domain.findPrefillPrice(tables, id, outlet) ?? 0,
      })),
    );
    const untaxed = {
      ...fields,
      isTaxIncluded: outlet.isTaxIncluded,
      lines: domain.allocateSaleLines(tables, { products, date }, generateId),
    };
    const sale = {
      ...untaxed,
      id: generateId(),
      date,
      channel: outlet.channel,
      outletId: outlet.id,
      tax: domain.calculateOutletTax(outlet, untaxed),
    };
    runCommand(appendSale, { ...sale, fees: domain.calculateOutletFees(outlet, sale) });
    return sale.id;
  }

  const recordOnlineOrder = (ratio: number) =>
    recordSale(pickOutlet('own_shop'), getDate(ratio), [1, generateInteger(1, 2)], {
      paymentMethod: 'card',
      shippingCharged: 850,
      postage: 10 * generateInteger(70, 95),
    });
  const saleId = recordOnlineOrder(0.2);
  recordOnlineOrder(0.5);
  if (cycle % 4 === 0) recordSale(pickOutlet('wholesale'), getDate(0.7), [4, 4, 4, 4], {});
  else recordOnlineOrder(0.7);
  if (cycle % 8 === 7)
    runCommand(domain.saveRefund, {
      id: generateId(),
      saleId,
      date: getDate(0.8),
      amount: 1200,
      feesReturned: 0,
      returnedLines: [],
    });

  const [market, date] = [pickOutlet('market'), getDate(1)];
  for (let index = 0; index < 7; index += 1)
    recordSale(market, date, index === 0 ? [1, 1, 1] : [generateInteger(1, 2)], {
      paymentMethod: pickItem(domain.PAYMENT_METHODS),
      discount: index === 0 ? 400 : 0,
    });
  runCommand(domain.saveExpense, {
    id: generateId(),
    date,
    category: 'booth_fee',
    amount: 3500,
    outletId: market.id,
  });
}
