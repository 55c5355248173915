import { RecipeEditor } from '@/components/recipes/recipe-editor';
import { RANGES } from '@/constants/limits';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewRecipeRoute() {
  const { getText, getRecord, getNumber } = useRouteParams();
  return (
    <RecipeEditor
      prefill={{
        newId: getText('newId'),
        name: getText('name'),
        fillWeightG: getNumber('fillWeightG', RANGES.positiveQuantity),
        fragranceLoadPct: getNumber('fragranceLoadPct', RANGES.fragranceLoad),
        source: getRecord('sourceId', 'recipes'),
      }}
    />
  );
}
