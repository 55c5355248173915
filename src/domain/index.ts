// The domain API. It has no React, I/O or clock dependency and loads in plain Node.
export {
  BATCH_STATUSES,
  formatBatchNumber,
  isProduced,
  WRITE_OFF_REASONS,
  type Batch,
  type BatchStatus,
  type PourChanges,
  type ProducedBatch,
  type Temperatures,
  type WriteOff,
} from './schemas/batch';
export { MELT_POOL_VALUES, SOOT_VALUES, type Burn, type BurnTest } from './schemas/burn-test';
export {
  entitlementSchema,
  installationSchema,
  type Entitlement,
  type Installation,
  type StockChange,
} from './schemas/device';
export { DomainError, type DomainErrorCode, type DomainErrorParameters } from './schemas/errors';
export {
  EXPENSE_CATEGORY_VALUES,
  type Expense,
  type ExpenseCategory,
  type ExpenseSeries,
} from './schemas/expense';
export { dateSchema } from './schemas/fields';
export { SALES_SOURCES, type ImportRecord, type SalesSource } from './schemas/import';
export {
  CATEGORY_UNITS,
  MATERIAL_CATEGORIES,
  type Material,
  type MaterialCategory,
} from './schemas/material';
export {
  ADJUSTMENT_REASONS,
  hasPrice,
  type AdjustmentReason,
  type OpeningStock,
  type Purchase,
  type StockCorrection,
  type StockMovement,
} from './schemas/movement';
export { SALE_CHANNELS, type Outlet, type SaleChannel } from './schemas/outlet';
export {
  calculateBlendTotal,
  listFormulaMaterialIds,
  type Formula,
  type Recipe,
} from './schemas/recipe';
export { REPEAT_VALUES, type Reminder, type Repeat } from './schemas/reminder';
export { findRow, getRow, indexById } from './schemas/rows';
export { countReturnedUnits, PAYMENT_METHODS, type Refund, type Sale } from './schemas/sale';
export { CURRENCY_SYMBOL_PATTERN, settingsSchema, type Settings } from './schemas/settings';
export {
  BUSINESS_TABLE_NAMES,
  createEmptyTables,
  findChangedBusinessTable,
  hasRecords,
  listChangedTableNames,
  RECORD_TABLE_NAMES,
  ROW_SCHEMAS,
  TABLE_NAMES,
  type BusinessTables,
  type DeviceTables,
  type RecordTableName,
  type RecordTables,
  type RowTypes,
  type TableChange,
  type TableName,
  type Tables,
} from './schemas/tables';

export { countSoldUnits, countWrittenOffUnits } from './ledger/batch-units';
export { getBatchName, getCureDate } from './ledger/cure-reminders';
export { findIntegrityViolation, type IntegrityViolation } from './ledger/integrity';
export { rebuildDerivedFields } from './ledger/rebuild';
export { calculatePurchaseUnitCost, type ReplayEntry } from './ledger/replay';
export {
  calculateAmountPaid,
  calculateRevenue,
  listSalePostings,
  type SaleAmounts,
  type SalePosting,
} from './ledger/sale-postings';
export { getStockHistory } from './ledger/stock-history';

export {
  calculateUnitsCost,
  getBatchSize,
  getCureProgress,
  getProducedBatch,
  hasIncompleteCost,
  isListedBatch,
  isPourOrPlan,
} from './queries/batches';
export { listRecipeBurnTests, summarizeBurnTest } from './queries/burn-tests';
export {
  countRecentSales,
  getCandleStock,
  isCuring,
  listOpenBatches,
  listProductionSuggestions,
  listStockedRecipes,
  RECENT_SALES_DAYS,
} from './queries/candle-stock';
export {
  calculateRecipeCosting,
  calculateRecipeUnitCost,
  findCostOmissions,
  listBatchCostLines,
  type CostLine,
  type CostOmissions,
} from './queries/costing';
export {
  createCureReminderInput,
  DEFAULT_REMINDER_TIME,
  isPendingCureReminder,
  listNewlyCuredBatches,
} from './queries/cure-reminders';
export {
  findExpenseSeries,
  findIndependentSeries,
  getRestartThreshold,
  getSeriesStatus,
  listDueDates,
  listExpenseSeries,
  listFutureEntries,
  listSeriesEntries,
  needsCatchUpConfirmation,
} from './queries/expense-series';
export { calculateCategoryTotals, calculateExpenseTotal } from './queries/expenses';
export { countExcessRecords, isFreeLimitReached, type FreeLimit } from './queries/free-tier';
export {
  listAbsorbingCounts,
  listRepricedBatches,
  listStockChanges,
  type CostChange,
} from './queries/ledger-changes';
export {
  calculateMaterialValue,
  calculateShortage,
  canBecomeOpeningStock,
  getKnownUnitCost,
  getStockLevel,
  isLowStock,
  isMaterialReferenced,
  listRecipesUsingMaterial,
} from './queries/materials';
export { findNameConflict, getNameKey } from './queries/names';
export { calculateMaterialNeeds, findDensity, splitFillWeight } from './queries/needs';
export { planNotifications, type NotificationRequest } from './queries/notification-plan';
export { listOrderConflicts, type OrderConflict } from './queries/order-conflicts';
export {
  calculateOutletFees,
  calculateOutletTax,
  findPrefillPrice,
  getOutletFeeRates,
  hasCardFee,
} from './queries/outlets';
export {
  calculateMaxProducibleCount,
  calculateReservedStock,
  describeRecordedPour,
  findPlanShortage,
  findProductionLimit,
  previewPour,
  type PourLine,
  type PourPreview,
} from './queries/planning';
export { listPourDifferences } from './queries/pour-lines';
export { calculatePriceMargin, calculateSuggestedPrice, DEFAULT_PRICING } from './queries/pricing';
export {
  canSubstitute,
  isWeighedMaterial,
  listRecipeBatches,
  listRecipeSizes,
} from './queries/recipes';
export {
  getOpenOccurrence,
  listReminderStatuses,
  selectPendingReminders,
  type ReminderStatus,
} from './queries/reminders';
export { calculateRestockTotal, listRestockItems } from './queries/restock';
export {
  allocateBatches,
  allocateSaleLines,
  countAvailableUnits,
  countBatchUnits,
  listSellableBatches,
} from './queries/sales';
export {
  calculateOrderTotal,
  getSupplierOrder,
  type SupplierOrderInput,
} from './queries/supplier-orders';
export { calculateWeighOut, convertWaterToFill, DEFAULT_WATER_FACTOR } from './queries/weigh-out';

export {
  cancelBatch,
  markBatchCured,
  markBatchNotCured,
  saveBatchReview,
  saveOpeningStockBatch,
  saveOpeningStockBatches,
} from './commands/batches';
export { removeBurnTest, saveBurnTest } from './commands/burn-tests';
export { type Command, type CommandContext } from './commands/command';
export { applyDueEvents } from './commands/due-events';
export {
  catchUpExpenseSeries,
  generateDueExpenses,
  removeExpenseSeries,
  removeFutureSeriesEntries,
  saveExpenseSeries,
  stopExpenseSeries,
} from './commands/expense-series';
export { removeExpense, saveExpense } from './commands/expenses';
export { appendOrderReversal } from './commands/ledger-order';
export {
  DEFAULT_DENSITY,
  removeMaterial,
  saveMaterial,
  setMaterialArchived,
} from './commands/materials';
export {
  removeMovement,
  saveAdjustment,
  saveOpeningStock,
  saveStockCount,
  saveStockCounts,
} from './commands/movements';
export { removeOutlet, saveOutlet, setOutletArchived } from './commands/outlets';
export { repricePlaceholder } from './commands/placeholders';
export { planBatch, planBatches } from './commands/plans';
export { correctPour, planAndPourBatch, pourBatch } from './commands/pours';
export {
  removeRecipe,
  replaceMaterialInRecipes,
  saveRecipe,
  saveScentRecipes,
  setRecipeArchived,
} from './commands/recipes';
export {
  cancelSnooze,
  completeReminder,
  endReminder,
  removeReminder,
  reopenReminder,
  saveReminder,
  snoozeReminder,
  type SnoozeInterval,
} from './commands/reminders';
export {
  movePlaceholderSales,
  removeRefund,
  removeSale,
  saveRefund,
  saveSale,
  type SaleInput,
} from './commands/sales';
export { saveEntitlement, saveSettings, updateInstallation } from './commands/settings';
export {
  markOpeningStock,
  removeSupplierOrder,
  savePurchase,
  saveSupplierOrder,
} from './commands/supplier-orders';
export { applyChange, revertChange } from './commands/undo';
export { removeWriteOff, saveWriteOff } from './commands/write-offs';

export {
  calculateBatchProfit,
  calculateProfitByChannel,
  calculateProfitByOutlet,
  calculateProfitByRecipe,
  summarizeSalesDay,
} from './reports/breakdown';
export {
  calculateMarginPercent,
  calculateMonthlyProfit,
  calculateProfit,
  calculateProfitAfterLosses,
  calculateProfitChange,
  findFirstProfitDate,
  listIncompleteCostBatches,
  type ProfitEstimate,
} from './reports/estimate';
export {
  calculateSalesProfit,
  countPostingUnits,
  selectPostings,
  selectSales,
  sumPostings,
  type SaleFilter,
  type SalesProfit,
} from './reports/postings';
export { calculateLossTotal, listStockLosses, type StockLoss } from './reports/stock-losses';
export { calculateStockTotal, calculateStockValue } from './reports/stock-value';
export { calculateYearSummary, listRecordYears } from './reports/year-summary';

export { type ReadOptions } from './import/cell-values';
export { assertImportSize } from './import/csv-table';
export { ImportError, type SkippedRows, type SkipReason } from './import/import-error';
export { importMaterials } from './import/materials/material-import';
export { resolveMaterialRows } from './import/materials/material-rows';
export {
  guessCostBasis,
  MAX_SHEET_COLUMN_COUNT,
  readMaterialSheet,
} from './import/materials/material-sheet';
export {
  MATERIAL_FIELDS,
  type CostBasis,
  type ImportedMaterial,
  type MaterialCells,
  type MaterialChoices,
  type MaterialColumns,
  type MaterialField,
  type MaterialRow,
  type MaterialRowIssue,
  type MaterialSheet,
} from './import/materials/types';
export { findCategory } from './import/materials/vocabulary';
export { removeImport } from './import/removal';
export { summarizeImportFile, summarizeSalesFile } from './import/sales/file-summary';
export {
  createRecipeRanker,
  listSourceProducts,
  type MatchChoice,
  type SourceProduct,
} from './import/sales/product-matching';
export { readSalesFile } from './import/sales/sales-file';
export {
  DEFAULT_IMPORT_OUTLETS,
  findImportOutlet,
  planSalesImport,
  type SalesImportInput,
  type SalesImportPlan,
} from './import/sales/sales-import';
export { type SalesFile } from './import/sales/types';

export { buildCsvFiles, EXPORT_NAMES, type CsvFile, type ExportName } from './export/csv-files';
