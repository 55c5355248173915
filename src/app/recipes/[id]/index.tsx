import { RecipeOverview } from '@/components/recipes/recipe-overview';
import { RecordRoute } from '@/components/shell/record-route';

export default function RecipeOverviewRoute() {
  return (
    <RecordRoute tableName="recipes">{(recipe) => <RecipeOverview recipe={recipe} />}</RecordRoute>
  );
}
