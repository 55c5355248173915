import { PlanEditor } from '@/components/batches/plan-editor';
import { isPourOrPlan } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewBatchRoute() {
  const { getRecord } = useRouteParams();
  const source = getRecord('sourceId', 'batches');
  const recipeId = source?.recipeId ?? getRecord('recipeId', 'recipes')?.id;
  return <PlanEditor prefill={source && isPourOrPlan(source) ? source : { recipeId }} />;
}
