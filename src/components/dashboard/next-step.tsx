import { router } from 'expo-router';

import { useTables } from '@/hooks/use-tables';

import { ItemGroup, ListItem } from '../ui';

/** Points a new user to the one step that is missing before the first sale. */
export function NextStep() {
  const { materials, recipes, batches } = useTables();
  const steps = [
    {
      rows: materials,
      icon: 'cube',
      title: 'Next, add a material',
      caption: 'Your wax, fragrance and jars.',
      href: '/materials/new',
    },
    {
      rows: recipes,
      icon: 'book',
      title: 'Next, write a recipe',
      caption: 'See what one candle costs.',
      href: '/recipes/new',
    },
    {
      rows: batches,
      icon: 'flame',
      title: 'Next, pour a batch',
      caption: 'Then you can sell from it.',
      href: '/batches/new',
    },
  ] as const;
  const step = steps.find(({ rows }) => rows.length === 0);
  if (!step) return null;
  return (
    <ItemGroup>
      <ListItem
        icon={step.icon}
        title={step.title}
        caption={step.caption}
        onPress={() => router.push(step.href)}
      />
    </ItemGroup>
  );
}
