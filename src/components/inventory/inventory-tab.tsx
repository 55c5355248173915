import { useState } from 'react';

import { listOptions } from '@/messages/labels';

import { SegmentedControl } from '../ui';
import { CandleList } from './candle-list';
import { MaterialList } from './material-list';

const SEGMENT_OPTIONS = listOptions({ materials: 'Materials', candles: 'Candles' });

export function InventoryTab() {
  const [segment, setSegment] = useState<'materials' | 'candles'>('materials');
  const toolbar = (
    <SegmentedControl<typeof segment>
      label="Inventory"
      options={SEGMENT_OPTIONS}
      value={segment}
      onChange={setSegment}
    />
  );
  return segment === 'materials' ? (
    <MaterialList toolbar={toolbar} />
  ) : (
    <CandleList toolbar={toolbar} />
  );
}
