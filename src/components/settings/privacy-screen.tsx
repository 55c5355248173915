import { AppText, Card, ScrollScreen, Section } from '../ui';

const SECTIONS = {
  'Your records':
    'Everything you enter stays on this phone. Pourbook has no account, server, ads, analytics or tracking, and we never see your records.',
  Copies:
    'A copy leaves the app only when you export or back up. Those files aren’t encrypted, so keep them somewhere private. On an iPhone, your own iCloud or computer backup may include your records. Android’s backup doesn’t, so save a backup before you change phones.',
  Pro: 'The App Store or Google Play handles payment under its own privacy policy. Pourbook asks the store only for the price and whether your subscription is active.',
  'Estimates only':
    'Costs, prices and profit are planning estimates from what you enter. They are not tax, accounting, financial, business or candle-safety advice. Follow your suppliers’ limits for fragrance load, and burn-test every recipe.',
};

export function PrivacyScreen() {
  return (
    <ScrollScreen title="Privacy">
      {Object.entries(SECTIONS).map(([title, text]) => (
        <Section key={title} title={title}>
          <Card>
            <AppText>{text}</AppText>
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}
