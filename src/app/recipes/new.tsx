import { RecipeEditor } from '@/components/recipes/recipe-editor';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewRecipeRoute() {
  const { getText, getRecord } = useRouteParams();
  return (
    <RecipeEditor
      prefill={{
        newId: getText('newId'),
        name: getText('name'),
        source: getRecord('sourceId', 'recipes'),
      }}
    />
  );
}
