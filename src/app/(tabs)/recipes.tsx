export { RecipeList as default } from '@/components/recipes/recipe-list';
