import { PlanEditor } from '@/components/batches/plan-editor';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewBatchRoute() {
  const { getRecord } = useRouteParams();
  const source = getRecord('sourceId', 'batches');
  const recipeId = source?.recipeId ?? getRecord('recipeId', 'recipes')?.id;
  // Opening stock was never planned, so its count and zero cure days do not describe a pour.
  return <PlanEditor prefill={source && !source.isOpeningStock ? source : { recipeId }} />;
}
