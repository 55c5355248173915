import * as z from 'zod/mini';

import { batchSchema, type Batch } from './batch';
import { burnTestSchema, type BurnTest } from './burn-test';
import type { Entitlement, Installation } from './device';
import { expenseSchema, expenseSeriesSchema, type Expense, type ExpenseSeries } from './expense';
import { importSchema, productMatchSchema, type ImportRecord, type ProductMatch } from './import';
import { materialSchema, type Material } from './material';
import {
  movementSchema,
  supplierOrderSchema,
  type StockMovement,
  type SupplierOrder,
} from './movement';
import { outletSchema, type Outlet } from './outlet';
import { recipeSchema, type Recipe } from './recipe';
import { reminderSchema, type Reminder } from './reminder';
import { saleSchema, type Sale } from './sale';
import type { Settings } from './settings';

export interface RowTypes {
  materials: Material;
  movements: StockMovement;
  supplierOrders: SupplierOrder;
  recipes: Recipe;
  batches: Batch;
  burnTests: BurnTest;
  outlets: Outlet;
  sales: Sale;
  expenses: Expense;
  expenseSeries: ExpenseSeries;
  reminders: Reminder;
  imports: ImportRecord;
  productMatches: ProductMatch;
}

export type RecordTableName = keyof RowTypes;
/** Rows are in entry order. */
export type RecordTables = { readonly [Name in RecordTableName]: readonly RowTypes[Name][] };

/** The tables that a backup holds. */
export interface BusinessTables extends RecordTables {
  readonly settings: Settings;
}

/** The tables that belong to this phone and its store account. */
export interface DeviceTables {
  readonly entitlement: Entitlement;
  readonly installation: Installation;
}

export type Tables = BusinessTables & DeviceTables;
export type TableName = keyof Tables;

/** The tables before and after one command. */
export interface TableChange {
  previous: Tables;
  next: Tables;
}

export const ROW_SCHEMAS: { [Name in RecordTableName]: z.ZodMiniType<RowTypes[Name]> } = {
  materials: materialSchema,
  movements: movementSchema,
  supplierOrders: supplierOrderSchema,
  recipes: recipeSchema,
  batches: batchSchema,
  burnTests: burnTestSchema,
  outlets: outletSchema,
  sales: saleSchema,
  expenses: expenseSchema,
  expenseSeries: expenseSeriesSchema,
  reminders: reminderSchema,
  imports: importSchema,
  productMatches: productMatchSchema,
};

export const RECORD_TABLE_NAMES = Object.keys(ROW_SCHEMAS) as readonly RecordTableName[];
export const BUSINESS_TABLE_NAMES = [...RECORD_TABLE_NAMES, 'settings'] as const;
export const TABLE_NAMES: readonly TableName[] = [
  ...BUSINESS_TABLE_NAMES,
  'entitlement',
  'installation',
];

export function createEmptyTables(): Tables {
  return {
    materials: [],
    movements: [],
    supplierOrders: [],
    recipes: [],
    batches: [],
    burnTests: [],
    outlets: [],
    sales: [],
    expenses: [],
    expenseSeries: [],
    reminders: [],
    imports: [],
    productMatches: [],
    settings: { currencySymbol: '$', weightDisplay: 'g', defaultCureDays: 14 },
    entitlement: { isPro: false },
    installation: {},
  };
}

export function hasRecords(tables: RecordTables): boolean {
  return RECORD_TABLE_NAMES.some((tableName) => tables[tableName].length > 0);
}

export function findChangedBusinessTable(previous: BusinessTables, next: BusinessTables) {
  return BUSINESS_TABLE_NAMES.find((tableName) => previous[tableName] !== next[tableName]);
}

export function listChangedTableNames(previous: Tables, next: Tables): TableName[] {
  return TABLE_NAMES.filter((tableName) => previous[tableName] !== next[tableName]);
}
