import { router } from 'expo-router';

import { useTables } from '@/hooks/use-tables';
import { formatLastBackup } from '@/messages/phrases';

import { ItemGroup, ListItem, ScrollScreen, Section } from '../ui';

const MENU_GROUPS = {
  Business: [
    {
      title: 'Sales',
      caption: 'Everything you’ve sold',
      icon: 'cash',
      accent: 'success',
      href: '/sales',
    },
    {
      title: 'Expenses',
      caption: 'Booth fees, tools and more',
      icon: 'wallet',
      accent: 'warning',
      href: '/expenses',
    },
    {
      title: 'Profit report',
      caption: 'By recipe, market and channel',
      icon: 'pie-chart',
      accent: 'primary',
      href: '/report',
    },
    {
      title: 'Year summary',
      caption: 'Profit and closing stock',
      icon: 'calendar',
      accent: 'secondary',
      href: '/report/year',
    },
    {
      title: 'Markets and shops',
      caption: 'Their prices, fees and tax',
      icon: 'storefront',
      accent: 'success',
      href: '/outlets',
    },
    {
      title: 'Reminders',
      caption: 'Curing, restocking and markets',
      icon: 'notifications',
      accent: 'danger',
      href: '/reminders',
    },
  ],
  'Your records': [
    {
      title: 'Import',
      caption: 'Spreadsheets, Etsy, Square, Shopify',
      icon: 'download',
      accent: 'warning',
      href: '/imports',
    },
    {
      title: 'Export',
      caption: 'CSV files for a spreadsheet',
      icon: 'document-text',
      accent: 'success',
      href: '/export',
    },
    {
      title: 'Backup and restore',

      icon: 'save',
      accent: 'primary',
      href: '/backup',
    },
  ],
  App: [
    {
      title: 'Pourbook Pro',
      caption: 'Your plan and subscription',
      icon: 'sparkles',
      accent: 'warning',
      href: '/pro',
    },
    {
      title: 'Settings',
      caption: 'Currency, units and privacy',
      icon: 'settings',
      accent: 'secondary',
      href: '/settings',
    },
  ],
} as const;

export function MoreMenu() {
  const backupCaption = formatLastBackup(useTables().installation);
  return (
    <ScrollScreen title="More" placement="tab">
      {Object.entries(MENU_GROUPS).map(([title, items]) => (
        <Section key={title} title={title}>
          <ItemGroup>
            {items.map(({ href, ...item }) => (
              <ListItem
                key={href}
                {...item}
                {...(href === '/backup' && { caption: backupCaption })}
                onPress={() => router.push(href)}
              />
            ))}
          </ItemGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}
