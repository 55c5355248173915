import { router } from 'expo-router';

import { getBatchName, getRow, removeBurnTest, summarizeBurnTest, type BurnTest } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { MELT_POOL_LABELS, SOOT_LABELS } from '@/messages/labels';
import { formatCount, joinCaption } from '@/messages/phrases';
import { navigateBack } from '@/navigation/actions';

import { DeleteAction } from '../forms';
import {
  ActionBar,
  Button,
  FigureCard,
  IconAction,
  ItemGroup,
  ListItem,
  ScrollScreen,
  Section,
} from '../ui';
import { BurnChart } from './burn-chart';

export function BurnTestDetail({ burnTest }: { burnTest: BurnTest }) {
  const tables = useTables();
  const runCommand = useCommand();
  const { formatQuantity, formatNumber } = useFormatter();
  const { id, wick, burns, verdict } = burnTest;
  const { gramsPerHour, estimatedHours, totalHours, points } = summarizeBurnTest(tables, burnTest);
  const openEditor = () => router.push(`/burn-tests/${id}/edit`);
  return (
    <ScrollScreen
      title="Burn test"
      subtitle={getBatchName(tables, getRow(tables, 'batches', burnTest.batchId))}
      headerActions={
        <>
          <IconAction
            icon="create-outline"
            accent="primary"
            label="Edit burn test"
            onPress={openEditor}
          />
          <DeleteAction
            label="Delete burn test"
            onPress={() =>
              runCommand(
                removeBurnTest,
                { id },
                {
                  message: 'Burn test deleted, and its candle is back',
                  canUndo: true,
                  closesScreen: true,
                  onSuccess: navigateBack,
                },
              )
            }
          />
        </>
      }
      footer={
        <ActionBar>
          <Button
            label="Add a burn"
            isFlexible
            onPress={() => router.push(`/burn-tests/${id}/burn`)}
          />
        </ActionBar>
      }
    >
      <FigureCard
        label={wick}
        value={
          estimatedHours === undefined
            ? `${formatNumber(totalHours)} h lit`
            : `About ${formatCount(estimatedHours, 'hour')}`
        }
        caption={
          gramsPerHour === undefined
            ? 'Weigh the candle before and after a burn to estimate its burn time.'
            : `${formatQuantity(gramsPerHour, 'g')} an hour, after ${formatNumber(totalHours)} h lit`
        }
      >
        <BurnChart series={[points]} />
      </FigureCard>
      {burns.length > 0 && (
        <Section title="Burns">
          <ItemGroup>
            {burns.map((burn, index) => (
              <ListItem
                key={index}
                title={joinCaption(formatDate(burn.date), `${formatNumber(burn.hours)} h`)}
                caption={joinCaption(
                  burn.meltPool && `${MELT_POOL_LABELS[burn.meltPool]} melt pool`,
                  burn.soot && `Soot: ${SOOT_LABELS[burn.soot].toLowerCase()}`,
                  burn.scentThrow !== undefined && `Throw ${burn.scentThrow} of 5`,
                )}
                note={burn.note}
                value={
                  burn.weightAfterG === undefined
                    ? undefined
                    : formatQuantity(burn.weightAfterG, 'g')
                }
                onPress={() => router.push(`/burn-tests/${id}/burn?index=${index}`)}
              />
            ))}
          </ItemGroup>
        </Section>
      )}
      <ItemGroup>
        <ListItem
          title={verdict ? 'Your verdict' : 'Add your verdict'}
          note={verdict}
          onPress={openEditor}
        />
      </ItemGroup>
    </ScrollScreen>
  );
}
