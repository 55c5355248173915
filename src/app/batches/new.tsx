import { PlanEditor } from '@/components/batches/plan-editor';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewBatchRoute() {
  const { getRecord } = useRouteParams();
  return (
    <PlanEditor
      prefill={
        getRecord('sourceId', 'batches') ?? { recipeId: getRecord('recipeId', 'recipes')?.id }
      }
    />
  );
}
