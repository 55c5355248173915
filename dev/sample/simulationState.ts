import * as domain from '@/domain';

import { createRandom } from './random';

export type Simulation = ReturnType<typeof createSimulation>;

export function createSimulation(now: Date, seed: number) {
  const random = createRandom(seed);
  let tables: domain.Tables = { ...domain.createEmptyTables(), entitlement: { isPro: true } };
  return {
    random,
    getTables: () => tables,
    runCommand<Input>(command: domain.Command<Input>, input: NoInfer<Input>) {
      tables = command(tables, input, { now, generateId: random.generateId });
    },
  };
}
