import { RecipeEditor } from '@/components/recipes/recipe-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function RecipeEditorRoute() {
  return (
    <RecordRoute tableName="recipes">{(recipe) => <RecipeEditor recipe={recipe} />}</RecordRoute>
  );
}
